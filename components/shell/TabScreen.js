import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AlertsButton from '../alerts/AlertsButton';
import HeaderSurface from '../ui/HeaderSurface';
import IconButton from '../ui/IconButton';
import Logo from '../ui/Logo';
import Row from '../ui/Row';
import Text from '../ui/Text';

function DefaultActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <AlertsButton />
    </>
  );
}

/** A tab's screen under the curved header. `headerContent` goes under the title, edge to edge. */
export default function TabScreen({ title, hasLogo, actions = <DefaultActions />, headerContent, children }) {
  return (
    <View style={styles.fill}>
      <HeaderSurface isCurved>
        <Row style={styles.bar}>
          {hasLogo && <Logo />}
          <Text role="heading" variant="title" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <View style={styles.actions}>{actions}</View>
        </Row>
        {headerContent}
      </HeaderSurface>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { minHeight: 50, paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  actions: { flexDirection: 'row' },
});

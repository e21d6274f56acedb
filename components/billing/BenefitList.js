import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICON_BY_BENEFIT = {
  challenges: 'trophy',
  courses: 'play-circle',
  live: 'radio',
  chat: 'chatbubbles',
  spaces: 'albums',
};

export default function BenefitList() {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
        <Row key={benefit} gap="md">
          <Icon name={icon} color="pro" />
          <Text style={styles.label}>{t(`billing.benefits.${benefit}`)}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginVertical: SPACING.sm },
  label: { flex: 1 },
});

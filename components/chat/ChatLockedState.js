import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Icon from '../ui/Icon';
import LockedState from '../ui/LockedState';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICON_BY_BENEFIT = { mentors: 'school-outline', groups: 'people-outline', media: 'mic-outline' };

export default function ChatLockedState() {
  const { t } = useTranslation();

  return (
    <LockedState icon="chatbubbles" title={t('chat.lockedTitle')} message={t('chat.lockedMessage')}>
      <View style={styles.benefits}>
        {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
          <Row key={benefit} gap="md">
            <Icon name={icon} size={18} color="pro" />
            <Text variant="label" weight="regular" color="secondary" style={styles.benefit}>
              {t(`chat.benefits.${benefit}`)}
            </Text>
          </Row>
        ))}
      </View>
    </LockedState>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm, paddingTop: SPACING.sm },
  benefit: { flexShrink: 1 },
});

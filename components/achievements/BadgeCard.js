import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import Card from '../ui/Card';
import Text from '../ui/Text';
import BadgeMedal from './BadgeMedal';

/** A badge's medal, name and how it is earned, over `children`. */
export default function BadgeCard({ badge, isEarned = false, children }) {
  const { getLocalizedText } = useLocale();
  const description = getLocalizedText(badge, 'desc');

  return (
    <Card accessible isPadded style={styles.card}>
      <BadgeMedal icon={badge.icon} isEarned={isEarned} />
      <View style={styles.text}>
        <Text weight="semibold">{getLocalizedText(badge, 'name')}</Text>
        {description ? (
          <Text variant="label" weight="regular" color="secondary">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../ui/Card';
import Rhombus from '../ui/Rhombus';
import Skeleton from '../ui/Skeleton';

const CARD_COUNT = 5;

export default function BadgesSkeleton() {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Rhombus size={56} color="border" />
          <View style={styles.lines}>
            <Skeleton width="40%" />
            <Skeleton width="80%" height={8} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.md },
});

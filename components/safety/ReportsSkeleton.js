import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';

const CARD_COUNT = 3;

export default function ReportsSkeleton() {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} isPadded style={styles.card}>
          <Skeleton width="60%" height={14} />
          <Skeleton height={84} radius={RADIUS.field} />
          <Skeleton height={TOUCH_TARGET_SIZE} radius={RADIUS.field} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  card: { gap: SPACING.md },
});

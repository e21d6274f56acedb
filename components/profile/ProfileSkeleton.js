import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';

const GRID_ROW_COUNT = 3;

function TileSkeleton() {
  return <Skeleton width="auto" height={132} radius={RADIUS.thumbnail} style={styles.tile} />;
}

export default function ProfileSkeleton() {
  return (
    <View style={styles.body}>
      <Skeleton height={48} radius={RADIUS.card} />
      <Skeleton height={64} radius={RADIUS.card} />
      <Skeleton width="20%" style={styles.title} />
      {Array.from({ length: GRID_ROW_COUNT }, (_, index) => (
        <Row key={index}>
          <TileSkeleton />
          <TileSkeleton />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.lg },
  title: { marginVertical: SPACING.md },
  tile: { flex: 1 },
});

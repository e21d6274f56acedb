import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';

const GRID_ROW_COUNT = 3;

function TileSkeleton() {
  return <Skeleton width="auto" height={132} radius={RADIUS.thumbnail} style={styles.tile} />;
}

export default function ProfileSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} pictureSize={68} />
      <View style={styles.body}>
        <Skeleton height={50} radius={RADIUS.card} />
        {Array.from({ length: GRID_ROW_COUNT }, (_, index) => (
          <Row key={index}>
            <TileSkeleton />
            <TileSkeleton />
          </Row>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.lg },
  tile: { flex: 1 },
});

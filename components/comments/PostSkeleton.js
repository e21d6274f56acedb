import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';

const IMAGE_ASPECT_RATIO = 4 / 3;

export default function PostSkeleton() {
  const { width } = useWindowDimensions();

  return (
    <>
      <Skeleton height={width / IMAGE_ASPECT_RATIO} radius={0} />
      <View style={styles.lines}>
        <Skeleton width="75%" height={14} />
        <Skeleton />
        <Skeleton width="55%" />
      </View>
      <SkeletonRows rowCount={3} pictureSize={38} />
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.lg, padding: SPACING.lg },
});

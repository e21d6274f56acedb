import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useInlineVideoHeight } from '../../hooks/playback/usePlayerFrames';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';

const PARAGRAPH_LINE_WIDTHS = ['100%', '94%', '98%', '60%'];

function ParagraphSkeleton() {
  return PARAGRAPH_LINE_WIDTHS.map((width) => <Skeleton key={width} width={width} height={12} />);
}

export function LessonSkeleton() {
  return (
    <View style={styles.lesson}>
      <Skeleton width="35%" />
      <Skeleton width="80%" height={24} />
      <ParagraphSkeleton />
      <Skeleton height={220} radius={RADIUS.field} />
      <ParagraphSkeleton />
    </View>
  );
}

export function CourseSkeleton() {
  return (
    <>
      <Skeleton height={useInlineVideoHeight()} radius={0} />
      <SkeletonRows rowCount={4} pictureSize={62} pictureRadius={RADIUS.thumbnail} />
    </>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: SPACING.lg + SPACING.xs, padding: SPACING.xl },
});

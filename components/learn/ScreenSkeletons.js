import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useInlineVideoHeight } from '../../hooks/playback/usePlayerFrames';
import HeaderSurface from '../ui/HeaderSurface';
import LoadingState from '../ui/LoadingState';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';
import CourseBackButton from './CourseBackButton';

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

/** The whole course screen while it loads, with the poster where the loaded one will be. */
export function CourseSkeleton() {
  const posterHeight = useInlineVideoHeight();

  return (
    <HeaderSurface>
      <View>
        <LoadingState>
          <Skeleton height={posterHeight} radius={0} />
          <View style={styles.courseHeading}>
            <Skeleton width="60%" height={22} />
            <Skeleton width="30%" height={12} />
            <Skeleton width="90%" />
          </View>
          <SkeletonRows rowCount={4} pictureSize={62} pictureRadius={RADIUS.thumbnail} />
        </LoadingState>
        <CourseBackButton />
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: SPACING.lg + SPACING.xs, padding: SPACING.xl },
  courseHeading: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});

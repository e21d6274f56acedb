import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';
import LearnCard from './LearnCard';

function CoverCardSkeleton({ coverHeight }) {
  return (
    <LearnCard>
      <Skeleton height={coverHeight} radius={0} />
      <View style={styles.lines}>
        <Skeleton width="65%" height={12} />
        <Skeleton width="40%" />
      </View>
    </LearnCard>
  );
}

export function CurriculumSkeleton() {
  return (
    <>
      <CoverCardSkeleton coverHeight={130} />
      <LearnCard>
        <SkeletonRows rowCount={5} pictureSize={28} />
      </LearnCard>
    </>
  );
}

export function CoverListSkeleton() {
  return (
    <>
      <CoverCardSkeleton coverHeight={200} />
      <CoverCardSkeleton coverHeight={200} />
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, padding: SPACING.lg },
});

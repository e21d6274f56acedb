import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';
import LearnCard from './LearnCard';

const COVER_HEIGHT = 200;

function CoverCardSkeleton() {
  return (
    <LearnCard>
      <Skeleton height={COVER_HEIGHT} radius={0} />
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
      <CoverCardSkeleton />
      <LearnCard>
        <SkeletonRows rowCount={5} pictureSize={28} />
      </LearnCard>
    </>
  );
}

export function CoverListSkeleton() {
  return (
    <>
      <CoverCardSkeleton />
      <CoverCardSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, padding: SPACING.lg },
});

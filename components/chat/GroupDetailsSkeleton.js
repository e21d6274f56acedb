import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';
import { GROUP_PICTURE_SIZE } from './GroupDetails';

export default function GroupDetailsSkeleton() {
  return (
    <>
      <View style={styles.summary}>
        <Skeleton width={GROUP_PICTURE_SIZE} height={GROUP_PICTURE_SIZE} />
        <Skeleton width="45%" height={18} />
        <Skeleton width="25%" />
        <Skeleton height={172} radius={RADIUS.card} style={styles.actions} />
      </View>
      <SkeletonRows rowCount={4} pictureSize={38} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  actions: { marginTop: SPACING.sm },
});

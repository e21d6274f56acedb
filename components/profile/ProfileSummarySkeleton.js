import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import { PROFILE_PICTURE_SIZE } from './ProfileSummary';

export default function ProfileSummarySkeleton() {
  return (
    <Row gap="lg" style={styles.summary}>
      <Skeleton width={PROFILE_PICTURE_SIZE} height={PROFILE_PICTURE_SIZE} />
      <View style={styles.details}>
        <Skeleton width="55%" height={18} />
        <Skeleton width="35%" />
        <Skeleton height={6} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  details: { flex: 1, gap: SPACING.md },
});

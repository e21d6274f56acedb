import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import Skeleton from './Skeleton';

/** The loading layout of a screen that has a title, a picture and some text. */
export default function DetailSkeleton({ isPictureFirst = false }) {
  const picture = <Skeleton height={220} radius={RADIUS.card} />;

  return (
    <View style={styles.content}>
      {isPictureFirst && picture}
      <Skeleton width="70%" height={22} />
      <Skeleton width="45%" />
      {!isPictureFirst && picture}
      <Skeleton />
      <Skeleton width="90%" />
      <Skeleton width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});

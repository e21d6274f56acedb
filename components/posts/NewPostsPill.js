import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { useHasNewPosts } from '../../hooks/posts/useHasNewPosts';
import Button from '../ui/Button';

const ENTERING = FadeInUp.duration(MOTION_DURATION_MS);
const EXITING = FadeOut.duration(MOTION_DURATION_MS);

/** Offers the posts that arrived since `query` loaded, so that the list does not shift while it is read. */
export default function NewPostsPill({ filter, query, onPress }) {
  const { t } = useTranslation();
  if (!useHasNewPosts(filter, query)) return null;

  return (
    <Animated.View entering={ENTERING} exiting={EXITING} style={styles.pill}>
      <Button
        isCompact
        icon="arrow-up"
        label={t('posts.feed.newPosts')}
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  button: { borderRadius: RADIUS.pill },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLike, useSave } from '../../hooks/posts/useReactions';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const ICON_SIZE = 22;
const PULSE_SCALE = 1.3;
const PULSE_TIMING = { duration: MOTION_DURATION_MS / 2 };

function CountButton({ count, children, ...props }) {
  return (
    <Touchable style={styles.countButton} {...props}>
      {children}
      <Text color="secondary">{count}</Text>
    </Touchable>
  );
}

function LikeButton({ post }) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (!isLiked) scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    toggleLike();
  }

  return (
    <CountButton
      count={likeCount}
      label={t('posts.actions.like')}
      aria-selected={isLiked}
      aria-valuetext={t('posts.likeCount', { count: likeCount })}
      onPress={handlePress}
    >
      <Animated.View style={heartStyle}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={ICON_SIZE}
          color={isLiked ? 'danger' : 'secondary'}
        />
      </Animated.View>
    </CountButton>
  );
}

function SaveButton({ post }) {
  const { t } = useTranslation();
  const { isSaved, toggleSave } = useSave(post);

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      size={ICON_SIZE}
      color={isSaved ? 'accent' : 'secondary'}
      label={t('posts.actions.save')}
      aria-selected={isSaved}
      onPress={toggleSave}
      style={styles.saveButton}
    />
  );
}

/** Like, the comment count and Save. `children`, such as tags, sit between the count and Save. */
export default function PostActions({ post, onCommentPress, style, children }) {
  const { t } = useTranslation();

  return (
    <Row style={style}>
      <LikeButton post={post} />
      <CountButton
        count={post.commentCount}
        label={t('posts.commentCount', { count: post.commentCount })}
        disabled={!onCommentPress}
        onPress={onCommentPress}
      >
        <Icon name="chatbubble-outline" size={ICON_SIZE} color="secondary" />
      </CountButton>
      <View style={styles.tags}>{children}</View>
      <SaveButton post={post} />
    </Row>
  );
}

const styles = StyleSheet.create({
  countButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE + SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingEnd: SPACING.sm,
  },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  // Aligns the icon, rather than its touch target, with the edge of the content.
  saveButton: { marginEnd: -SPACING.md },
});

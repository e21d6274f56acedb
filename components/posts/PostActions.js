import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLike, useSave } from '../../hooks/posts/useReactions';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const ICON_SIZE = 22;

function CountButton({ icon, iconColor = 'secondary', count, ...props }) {
  return (
    <Touchable style={styles.countButton} {...props}>
      <Icon name={icon} size={ICON_SIZE} color={iconColor} />
      <Text color="secondary">{count}</Text>
    </Touchable>
  );
}

function LikeButton({ post }) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(post);

  return (
    <CountButton
      icon={isLiked ? 'heart' : 'heart-outline'}
      iconColor={isLiked ? 'danger' : undefined}
      count={likeCount}
      label={t('posts.actions.like')}
      aria-selected={isLiked}
      aria-valuetext={t('posts.likeCount', { count: likeCount })}
      onPress={toggleLike}
    />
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
        icon="chatbubble-outline"
        count={post.commentCount}
        label={t('posts.commentCount', { count: post.commentCount })}
        disabled={!onCommentPress}
        onPress={onCommentPress}
      />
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
  },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  // Aligns the icon, rather than its touch target, with the edge of the content.
  saveButton: { marginEnd: -SPACING.md },
});

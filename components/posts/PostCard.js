import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getImages } from '../../functions/shared/images';
import { useOpenPost } from '../../hooks/posts/useOpenPost';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';
import PostActions from './PostActions';
import PostCardHeader from './PostCardHeader';
import PostMosaic from './PostMosaic';

export const FEED_ROW_STYLE = { marginHorizontal: SPACING.lg, marginTop: SPACING.md };

function LockedNotice() {
  const { t } = useTranslation();

  return (
    <Row style={styles.lockedNotice}>
      <Icon name="lock-closed" size={16} color="pro" />
      <Text variant="label" color="pro" style={styles.lockedText}>
        {t('posts.card.locked')}
      </Text>
    </Row>
  );
}

function StatusTag({ post }) {
  const { t } = useTranslation();

  if (post.mentorCritiqueCount > 0) {
    return <Tag label={t(`posts.card.mentorAnswered.${post.kind}`)} color="accent" />;
  }
  return post.kind === 'question' && <Tag label={t('posts.kinds.question')} />;
}

function PostCard({ post }) {
  const { t } = useTranslation();
  const { isLocked, openPost } = useOpenPost(post);
  const images = isLocked ? [] : getImages(post);

  if (post.status === 'removed') {
    const message = t('common.removedByModerators');
    return <Banner icon="shield-outline" color="muted" message={message} style={FEED_ROW_STYLE} />;
  }

  return (
    <Card testID={`post-card-${post.id}`} style={FEED_ROW_STYLE}>
      <PostCardHeader post={post} isLocked={isLocked} />
      <Touchable onPress={openPost}>
        {images.length > 0 && (
          <PostMosaic
            images={images}
            label={post.version > 1 && t('posts.card.version', { version: post.version })}
          />
        )}
        <View style={[styles.text, images.length > 0 && styles.textUnderImages]}>
          <UserText variant="heading" lang={post.lang} numberOfLines={3}>
            {post.title}
          </UserText>
          {!isLocked && images.length === 0 && post.body ? (
            <UserText color="secondary" lang={post.lang} numberOfLines={3}>
              {post.body}
            </UserText>
          ) : null}
          {isLocked && <LockedNotice />}
        </View>
      </Touchable>
      {!isLocked && (
        <PostActions post={post} onCommentPress={openPost} style={styles.actions}>
          <StatusTag post={post} />
        </PostActions>
      )}
    </Card>
  );
}

export default memo(PostCard);

const CARD_PADDING = SPACING.md + 2;

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, paddingHorizontal: CARD_PADDING },
  textUnderImages: { paddingTop: SPACING.md - 2 },
  actions: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.xs },
  lockedNotice: { paddingBottom: CARD_PADDING },
  lockedText: { flex: 1 },
});

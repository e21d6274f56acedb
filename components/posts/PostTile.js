import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { getImages } from '../../functions/shared/images';
import { useOpenPost } from '../../hooks/posts/useOpenPost';
import { usePostMenu } from '../../hooks/posts/usePostMenu';
import Artwork from '../ui/Artwork';
import Card from '../ui/Card';
import ProTag from '../ui/ProTag';
import Tag from '../ui/Tag';
import UserText from '../ui/UserText';

export const TILE_STYLE = { aspectRatio: 4 / 3, borderRadius: RADIUS.field };

/** A post in a grid: its cover, or its title when it has no image to show. */
function PostTile({ post }) {
  const { t } = useTranslation();
  const { isLocked, openPost } = useOpenPost(post);
  const showPostMenu = usePostMenu();
  const [cover] = isLocked ? [] : getImages(post);
  const isRemoved = post.status === 'removed';
  const title = isRemoved ? t('common.removedByModerators') : post.title;

  return (
    <Card
      label={title}
      onPress={openPost}
      onLongPress={() => showPostMenu(post)}
      style={[TILE_STYLE, cover ? styles.imageTile : styles.textTile]}
    >
      {cover ? (
        <Artwork url={cover.thumbUrl} blurhash={cover.blurhash} style={StyleSheet.absoluteFill} />
      ) : (
        <UserText
          variant="label"
          color={isRemoved ? 'muted' : 'text'}
          lang={post.lang}
          numberOfLines={3}
          containerStyle={styles.title}
        >
          {title}
        </UserText>
      )}
      {isLocked && <ProTag style={styles.tag} />}
      {!cover && !isLocked && !isRemoved && <Tag label={t(`posts.kinds.${post.kind}`)} style={styles.tag} />}
    </Card>
  );
}

export default memo(PostTile);

const styles = StyleSheet.create({
  imageTile: { borderWidth: 0 },
  textTile: { padding: SPACING.md, justifyContent: 'space-between' },
  title: { flexShrink: 1, overflow: 'hidden' },
  tag: { alignSelf: 'flex-start' },
});

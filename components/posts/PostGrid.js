import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePostList } from '../../hooks/posts/usePostList';
import PagedList from '../ui/PagedList';
import Skeleton from '../ui/Skeleton';
import PostTile, { TILE_STYLE } from './PostTile';

const SKELETON_ROW_COUNT = 3;

// FlashList positions its own columns from the left, whereas a row follows the layout direction.
function groupIntoRows(posts) {
  return posts.flatMap((post, index) =>
    index % 2 === 0 ? [{ id: post.id, startPost: post, endPost: posts[index + 1] }] : [],
  );
}

function GridRow({ start, end }) {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{start}</View>
      <View style={styles.cell}>{end}</View>
    </View>
  );
}

function renderRow({ item: { startPost, endPost } }) {
  return <GridRow start={<PostTile post={startPost} />} end={endPost && <PostTile post={endPost} />} />;
}

function GridSkeleton() {
  const tile = <Skeleton height="auto" style={TILE_STYLE} />;
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <GridRow key={index} start={tile} end={tile} />
  ));
}

/** The posts of `filter` as two columns of tiles. Other props go to PagedList. */
export default function PostGrid({ filter, ...listProps }) {
  const { query, posts } = usePostList(filter);
  const rows = useMemo(() => posts && groupIntoRows(posts), [posts]);

  return (
    <PagedList query={query} items={rows} renderItem={renderRow} skeleton={<GridSkeleton />} {...listProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  cell: { flex: 1 },
});

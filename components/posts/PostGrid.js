import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePostList } from '../../hooks/posts/usePostList';
import PagedList from '../ui/PagedList';
import Skeleton from '../ui/Skeleton';
import PostTile, { TILE_STYLE } from './PostTile';

const COLUMN_COUNT = 2;
const SKELETON_TILE_COUNT = 6;

function getCellStyle(index) {
  return index % COLUMN_COUNT === 0 ? styles.startCell : styles.endCell;
}

function renderTile({ item, index }) {
  return (
    <View style={getCellStyle(index)}>
      <PostTile post={item} />
    </View>
  );
}

function GridSkeleton() {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[getCellStyle(index), styles.skeletonCell]}>
          <Skeleton height="auto" style={TILE_STYLE} />
        </View>
      ))}
    </View>
  );
}

/** The posts of `filter` as tiles. Other props go to PagedList. */
export default function PostGrid({ filter, ...listProps }) {
  const { query, posts } = usePostList(filter);

  return (
    <PagedList
      query={query}
      items={posts}
      numColumns={COLUMN_COUNT}
      renderItem={renderTile}
      skeleton={<GridSkeleton />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  startCell: { paddingTop: SPACING.sm, paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  endCell: { paddingTop: SPACING.sm, paddingStart: SPACING.xs, paddingEnd: SPACING.lg },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: `${100 / COLUMN_COUNT}%` },
});

import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { refreshComments } from '../../services/comments/commentCache';
import PendingPosts from '../posts/PendingPosts';
import PagedList from '../ui/PagedList';
import CommentsHeading from './CommentsHeading';
import CommentsPlaceholder from './CommentsPlaceholder';
import PostGallery from './PostGallery';
import PostSummary from './PostSummary';
import ThreadRow from './ThreadRow';
import VersionBar from './VersionBar';

// With a row always present, the list and the post above it stay mounted when the first comment arrives.
const PLACEHOLDER_ROWS = [{ id: 'placeholder', type: 'placeholder' }];
// A later page can add replies above the rows in view, which must stay where they are.
const ANCHORING = { disabled: false };

const getRowType = (row) => row.type;

/** The post, followed by the comments on its selected version. `thread` comes from usePostThread. */
export default function ThreadList({ post, thread, onRefreshPost }) {
  const { queryClient } = useAccount();
  const { query, rows, pins, images, postVersion, version, selectVersion } = thread;
  const { target, pinSelection, pinPlacement, scroll, highlightedCommentId } = thread;
  const hasRows = rows.length > 0;

  const renderRow = useCallback(
    ({ item: row }) => <ThreadRow row={row} isHighlighted={row.id === highlightedCommentId} />,
    [highlightedCommentId],
  );

  function renderPlaceholder() {
    return (
      <CommentsPlaceholder
        query={query}
        post={post}
        version={version}
        onSelectVersion={selectVersion}
        onRequestPin={pinPlacement.startPlacement}
      />
    );
  }

  const header = (
    <>
      <PostGallery
        key={version}
        images={images}
        pins={pins}
        target={target}
        selectedPinId={pinSelection.selectedComment?.id}
        onSelectPin={pinSelection.selectPin}
        onPlacePin={pinPlacement.placePin}
      />
      {post.version > 1 && <VersionBar post={post} version={version} onSelectVersion={selectVersion} />}
      <PendingPosts postId={post.id} />
      <PostSummary
        post={post}
        postVersion={postVersion}
        onCommentPress={hasRows ? () => scroll.scrollToComment(rows[0].id) : undefined}
      />
      {hasRows && (
        <CommentsHeading
          post={post}
          version={version}
          pins={pinSelection.numberedPins}
          onSelectPin={pinSelection.selectPin}
        />
      )}
    </>
  );

  return (
    <PagedList
      {...scroll.listProps}
      testID="post-thread"
      query={query}
      items={hasRows ? rows : PLACEHOLDER_ROWS}
      header={header}
      maintainVisibleContentPosition={ANCHORING}
      bannerStyle={styles.banner}
      getItemType={getRowType}
      renderItem={hasRows ? renderRow : renderPlaceholder}
      onRefresh={() => Promise.all([onRefreshPost(), refreshComments(queryClient, post.id)])}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 0, marginBottom: SPACING.md },
});

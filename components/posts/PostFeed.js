import { useEffect, useRef } from 'react';

import { usePostList } from '../../hooks/posts/usePostList';
import { useSpaces } from '../../hooks/posts/useSpaces';
import { useOutboxItems } from '../../hooks/useOutbox';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import NewPostsPill from './NewPostsPill';
import PendingPosts from './PendingPosts';
import PostList from './PostList';

function scrollToTop(listRef) {
  listRef.current?.scrollToOffset({ offset: 0, animated: true });
}

/**
 * The posts of `filter`, under the member's unsent ones. `composeButton` floats over the list, except
 * while `emptyState` shows, which has its own button.
 */
export default function PostFeed({ filter, header, emptyState, composeButton }) {
  const listRef = useRef(null);
  const { query, posts } = usePostList(filter);
  const { refetch: refetchSpaces } = useSpaces();
  const queuedPostId = useOutboxItems((item) => item.type === 'createPost').at(-1)?.id;

  useEffect(() => {
    if (queuedPostId) scrollToTop(listRef);
  }, [queuedPostId]);

  function showNewPosts() {
    scrollToTop(listRef);
    query.refetch();
  }

  return (
    <>
      <PostList
        ref={listRef}
        query={query}
        posts={posts}
        header={
          <>
            <PendingPosts />
            {header}
          </>
        }
        emptyState={emptyState}
        onRefresh={() => Promise.all([query.refetch(), refetchSpaces()])}
        extraEndPadding={FLOATING_BUTTON_CLEARANCE}
      />
      {!filter.needsCritique && <NewPostsPill filter={filter} query={query} onPress={showNewPosts} />}
      {posts?.length !== 0 && composeButton}
    </>
  );
}

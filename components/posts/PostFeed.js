import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useComposeAction } from '../../hooks/posts/useComposeAction';
import { usePostList } from '../../hooks/posts/usePostList';
import { useSpaces } from '../../hooks/posts/useSpaces';
import { useOutboxItems } from '../../hooks/useOutbox';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import EmptyFeed from './EmptyFeed';
import NewPostsPill from './NewPostsPill';
import PendingPosts from './PendingPosts';
import PostList from './PostList';

function scrollToTop(listRef, isMotionReduced) {
  listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
}

/**
 * The posts of `filter`, under the member's unsent ones. The Compose button, for `space` when there is one,
 * is hidden while `emptyState` shows, because that has its own.
 */
export default function PostFeed({
  filter,
  space,
  header,
  emptyState = <EmptyFeed space={space} />,
  bottomInset,
}) {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const { query, posts } = usePostList(filter);
  const { refetch: refetchSpaces } = useSpaces();
  const composeAction = useComposeAction(space);
  const queuedPostId = useOutboxItems((item) => item.type === 'createPost').at(-1)?.id;

  useEffect(() => {
    if (queuedPostId) scrollToTop(listRef, isMotionReduced);
  }, [queuedPostId, isMotionReduced]);

  function showNewPosts() {
    scrollToTop(listRef, isMotionReduced);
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
      {posts?.length !== 0 && <FloatingButton bottomInset={bottomInset} {...composeAction} />}
    </>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getPostListQueryKey } from '../../services/posts/postCache';
import { subscribeToNewestPost } from '../../services/posts/postQueries';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';
import { useLiveQuery } from '../useLiveQuery';
import { useIsPostHidden } from './useIsPostHidden';
import { usePostReader } from './usePostReader';

function isMissingFromList(post, listedPosts) {
  return listedPosts.every(({ id, createdAt }) => id !== post.id && createdAt <= post.createdAt);
}

/**
 * Returns true when `filter` has a newer post than its `query` holds. It listens to one document, and only
 * while the screen is focused. The member's own post, or a first one, loads without being asked for.
 */
export function useHasNewPosts(filter, query) {
  const reader = usePostReader();
  const isPostHidden = useIsPostHidden();
  const isFocused = useIsFocused();
  const isFetching = useIsFetching({ queryKey: getPostListQueryKey(filter), exact: true }) > 0;
  const { data: newestPost } = useLiveQuery({
    queryKey: ['newestPost', filter],
    subscribe: (onData, onError) => subscribeToNewestPost(reader, filter, onData, onError),
    enabled: isFocused && filter.spaceIds?.length !== 0,
    ...TRANSIENT_QUERY_OPTIONS,
  });

  const hasNewPosts =
    Boolean(newestPost && query.data) &&
    !isPostHidden(newestPost) &&
    isMissingFromList(newestPost, query.data);
  const loadsAtOnce = hasNewPosts && (query.data.length === 0 || newestPost.authorId === reader.account.uid);

  const refetchList = useEffectEvent(() => query.refetch());
  useEffect(() => {
    if (loadsAtOnce) refetchList();
  }, [loadsAtOnce]);

  return hasNewPosts && !isFetching;
}

import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getPostListQueryKey } from '../../services/posts/postCache';
import { subscribeToNewerPost } from '../../services/posts/postQueries';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';
import { useLiveQuery } from '../useLiveQuery';
import { useIsPostHidden } from './useIsPostHidden';
import { usePostReader } from './usePostReader';

/**
 * Returns true when `filter` has a newer post than its `query` holds. It listens only while the screen is
 * focused. The member's own post, or the first post of an empty list, refetches `query` automatically.
 */
export function useHasNewPosts(filter, query) {
  const reader = usePostReader();
  const isPostHidden = useIsPostHidden();
  const isFocused = useIsFocused();
  const isFetching = useIsFetching({ queryKey: getPostListQueryKey(filter), exact: true }) > 0;
  const afterMs = Math.max(0, ...(query.data ?? []).map((post) => post.createdAt));
  const { data: newerPost } = useLiveQuery({
    queryKey: ['newerPost', filter, afterMs],
    subscribe: (onData, onError) =>
      subscribeToNewerPost(reader, { filter, afterMs, isPostHidden }, onData, onError),
    enabled: isFocused && query.data !== undefined && filter.spaceIds?.length !== 0,
    ...TRANSIENT_QUERY_OPTIONS,
  });

  const hasNewPosts = Boolean(newerPost) && !isPostHidden(newerPost);
  const shouldRefetch = hasNewPosts && (query.data.length === 0 || newerPost.authorId === reader.account.uid);

  const refetchList = useEffectEvent(() => query.refetch());
  useEffect(() => {
    if (shouldRefetch) refetchList();
  }, [shouldRefetch]);

  return hasNewPosts && !isFetching;
}

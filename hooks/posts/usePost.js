import { useQuery } from '@tanstack/react-query';

import { findListedPost, getPostQueryKey, updateCachedPost } from '../../services/posts/postCache';
import { fetchPost } from '../../services/posts/postQueries';
import { usePostReader } from './usePostReader';

/**
 * Returns the query of one post. `data` is null for a post that does not exist, and a preview with
 * `isLocked` for one behind a gate. A copy from a cached list shows while it loads, and offline.
 */
export function usePost(postId) {
  const reader = usePostReader();
  const { queryClient } = reader.account;

  return useQuery({
    queryKey: getPostQueryKey(postId),
    async queryFn() {
      const post = await fetchPost(reader, postId);
      if (post) updateCachedPost(queryClient, postId, post);
      return post;
    },
    placeholderData: () => findListedPost(queryClient, postId),
    refetchOnMount: 'always',
  });
}

import { useMemo } from 'react';

import { getPostListQueryKey } from '../../services/posts/postCache';
import { matchesFilter } from '../../services/posts/postFilters';
import { fetchPostsPage } from '../../services/posts/postQueries';
import { usePagedQuery } from '../usePagedQuery';
import { useIsPostHidden } from './useIsPostHidden';
import { usePostReader } from './usePostReader';

/** Returns the paged `query` of `filter`, and the `posts` of it to show. Keep `filter` stable. */
export function usePostList(filter) {
  const reader = usePostReader();
  const isPostHidden = useIsPostHidden();
  const query = usePagedQuery({
    queryKey: getPostListQueryKey(filter),
    fetchPage: (cursor) => fetchPostsPage(reader, filter, cursor),
  });

  // A cached post can stop matching, as when it is deleted. A removed one stays, as a notice.
  const posts = useMemo(
    () =>
      query.data?.filter(
        (post) => !isPostHidden(post) && (post.status === 'removed' || matchesFilter(post, filter)),
      ),
    [query.data, filter, isPostHidden],
  );

  return { query, posts };
}

import { useCallback } from 'react';

import { useHiddenFilter } from '../safety/useHiddenFilter';

/** Returns a predicate for posts that the member has reported, or whose author is in a block with them. */
export function useIsPostHidden() {
  const isHidden = useHiddenFilter();
  return useCallback(
    (post) => isHidden({ authorId: post.authorId, targetType: 'post', targetId: post.id }),
    [isHidden],
  );
}

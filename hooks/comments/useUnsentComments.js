import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { toUnsentComment } from '../../utils/comments/commentThreads';
import { useOutboxItems } from '../useOutbox';

/** Returns the member's pending, failed and refused comments on the post. */
export function useUnsentComments(postId) {
  const { uid } = useAccount();
  const items = useOutboxItems((item) => item.type === 'savePostComment' && item.payload.postId === postId);
  return useMemo(() => items.map((item) => toUnsentComment(item, uid)), [items, uid]);
}

import { useOutboxItems } from '../useOutbox';

/** Returns the outbox item of the post's next version, or undefined. */
export function useUnsentVersion(postId) {
  return useOutboxItems((item) => item.type === 'addPostVersion' && item.payload.postId === postId)[0];
}

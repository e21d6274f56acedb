import { useMember } from '../../context/AccountContext';
import { useIsPostHidden } from '../posts/useIsPostHidden';

/**
 * Returns why the `data` of usePost cannot be shown: 'loading', 'missing', 'removed', 'deleted', 'hidden'
 * or 'locked'. Returns null for a readable post.
 */
export function useUnavailableReason(post) {
  const { isPro } = useMember();
  const isPostHidden = useIsPostHidden();

  if (post === undefined) return 'loading';
  if (post === null) return 'missing';
  if (post.status !== 'visible') return post.status;
  if (isPostHidden(post)) return 'hidden';
  // After an upgrade, the cached preview remains until the post itself arrives.
  if (post.isLocked) return isPro ? 'loading' : 'locked';
  return null;
}

import { useSafety } from '../../context/SafetyContext';

/**
 * Returns `isHidden({ authorId, targetType?, targetId? })`: true for anything by a member who is blocked
 * (in either direction) or reported, and for a reported post, comment or message. Every list but the
 * review and moderation queues applies it. Its identity changes only with a block or a report.
 */
export function useHiddenFilter() {
  return useSafety().isHidden;
}

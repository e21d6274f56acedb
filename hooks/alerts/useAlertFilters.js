import { useCallback } from 'react';

import { isCoveredByReadMark } from '../../utils/alertRows';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { useOutboxItems } from '../useOutbox';

function getSource({ type, actorId, refId, commentId }) {
  if (commentId) return { authorId: actorId, targetType: 'comment', targetId: commentId };
  if (type === 'reply') return { authorId: actorId, targetType: 'post', targetId: refId };
  return { authorId: actorId };
}

/** Returns the two predicates that the list and the unread count share. */
export function useAlertFilters() {
  const isHidden = useHiddenFilter();
  const unsentMarks = useOutboxItems((item) => item.type === 'markAlertsRead' && item.status === 'pending');

  const isVisible = useCallback((alert) => !isHidden(getSource(alert)), [isHidden]);
  const isUnread = useCallback(
    (alert) => !alert.read && !unsentMarks.some(({ payload }) => isCoveredByReadMark(alert, payload)),
    [unsentMarks],
  );
  return { isVisible, isUnread };
}

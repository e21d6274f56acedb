import { useMemo } from 'react';

import { isCoveredByReadMark } from '../../utils/alerts/alertRows';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { useOutboxItems } from '../useOutbox';

function getAlertSource({ type, actorId, refId, commentId }) {
  if (commentId) return { authorId: actorId, targetType: 'comment', targetId: commentId };
  if (type === 'reply') return { authorId: actorId, targetType: 'post', targetId: refId };
  return { authorId: actorId };
}

/** Returns the two predicates that the list and the unread count share, and the marks still in the outbox. */
export function useAlertFilters() {
  const isHidden = useHiddenFilter();
  const unsentItems = useOutboxItems((item) => item.type === 'markAlertsRead' && item.status === 'pending');

  return useMemo(() => {
    const unsentReadMarks = unsentItems.map((item) => item.payload);
    return {
      unsentReadMarks,
      isVisible: (alert) => !isHidden(getAlertSource(alert)),
      isUnread: (alert) => !alert.read && !unsentReadMarks.some((mark) => isCoveredByReadMark(alert, mark)),
    };
  }, [isHidden, unsentItems]);
}

/** Unread counts stop here and show as "99+". */
export const UNREAD_ALERT_MAX_COUNT = 100;

/** A missing entry in `notificationSettings` means on. */
export function isNotificationEnabled(user, settingKey) {
  return user.notificationSettings?.[settingKey] !== false;
}

/** Returns the `{ routeName, params }` that `alert` opens, from the Alerts screen or from its push. */
export function getAlertRoute({ type, variant, refId, commentId }) {
  switch (type) {
    case 'reply':
    case 'like':
      return { routeName: 'PostDetail', params: { postId: refId, ...(commentId && { commentId }) } };
    case 'review':
      return { routeName: 'Challenge', params: { challengeId: refId } };
    case 'reminder':
      return { routeName: 'LiveSession', params: { sessionId: refId } };
    case 'badge':
      return { routeName: 'Badges', params: {} };
    default:
      return variant === 'report'
        ? { routeName: 'Moderation', params: {} }
        : { routeName: 'Legal', params: { document: 'terms' } };
  }
}

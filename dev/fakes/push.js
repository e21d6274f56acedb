const DEFAULT_TOKEN = 'dev-push-token';

/**
 * The `Push` interface without a push service. `token: null` stands for a denied permission.
 * With `notifications` (expo-notifications), the badge also shows on the phone's app icon.
 */
export function createFakePush({ token = DEFAULT_TOKEN, notifications } = {}) {
  const handlers = new Set();
  let badgeCount = 0;

  return {
    register: async () => token,

    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async setBadge(count) {
      badgeCount = count;
      await notifications?.setBadgeCountAsync(count);
    },

    getBadgeCount: () => badgeCount,

    /** Delivers `{ title, body, data }` as a push that arrives in the foreground. */
    emitNotification(notification) {
      handlers.forEach((handler) => handler(notification));
    },
  };
}

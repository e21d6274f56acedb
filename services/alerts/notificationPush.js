import { requestNotificationPermission } from './notificationPermission';

/**
 * The `Push` interface over expo-notifications, passed in as `notifications`.
 *
 * - `register()` resolves to the APNs or FCM token, or to null when there is none.
 * - `onReceive(handler)` calls `handler({ title, body, data })` for each notification that arrives in the
 *   foreground, and returns the function that unsubscribes.
 * - `setBadge(count)` sets the number on the app icon.
 */
export function createNotificationPush({ notifications }) {
  async function register() {
    if (!(await requestNotificationPermission(notifications))) return null;

    try {
      const { data: token } = await notifications.getDevicePushTokenAsync();
      return token;
    } catch (error) {
      // Android rejects in a build without googleServicesFile. Local reminders need no token.
      console.warn(`getDevicePushTokenAsync failed: ${error.message}`);
      return null;
    }
  }

  function onReceive(handler) {
    const subscription = notifications.addNotificationReceivedListener(({ request }) => {
      const { title, body, data } = request.content;
      handler({ title, body, data });
    });
    return () => subscription.remove();
  }

  async function setBadge(count) {
    await notifications.setBadgeCountAsync(count);
  }

  return { register, onReceive, setBadge };
}

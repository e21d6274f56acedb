/** Empties the phone's notification list and removes the number from the app icon. */
export function clearDeliveredNotifications({ push, device }) {
  return Promise.all([device.notifications.dismissAllNotificationsAsync(), push.setBadge(0)]);
}

const HANDLED_TAP_KEY = 'handledNotificationTap';

/**
 * Calls `onTap(data)` once for each tapped notification, starting with the tap that launched the app.
 * Returns the function that unsubscribes.
 */
export function subscribeToNotificationTaps({ notifications, storage, onTap }) {
  let lastTapId = null;

  async function handleResponse({ notification }) {
    // A moved session reuses its reminder's identifier, so the delivery date is part of the id.
    const tapId = `${notification.request.identifier}@${notification.date}`;
    if (tapId === lastTapId) return;
    lastTapId = tapId;
    notifications.clearLastNotificationResponse();

    // Android can deliver the launching tap again after a relaunch.
    if ((await storage.getItem(HANDLED_TAP_KEY)) === tapId) return;
    onTap(notification.request.content.data);
    await storage.setItem(HANDLED_TAP_KEY, tapId);
  }

  const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * Returns 'granted', 'requestable' or 'denied', without showing the system prompt. Android 13 reports the
 * status 'denied' before its first prompt, so `canAskAgain` decides between the last two.
 */
export async function getNotificationPermission(notifications) {
  const { status, canAskAgain } = await notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** Shows the system prompt if the system still allows it. Returns true when notifications are allowed. */
export async function requestNotificationPermission(notifications) {
  const permission = await getNotificationPermission(notifications);
  if (permission !== 'requestable') return permission === 'granted';

  const { status } = await notifications.requestPermissionsAsync();
  return status === 'granted';
}

/** Returns 'granted', 'denied' or 'undetermined', without showing the system prompt. */
export async function getNotificationPermission(notifications) {
  const { status } = await notifications.getPermissionsAsync();
  return status;
}

/** Shows the system prompt if the member has never answered it. Returns true when notifications are allowed. */
export async function requestNotificationPermission(notifications) {
  const status = await getNotificationPermission(notifications);
  if (status !== 'undetermined') return status === 'granted';

  const { granted } = await notifications.requestPermissionsAsync();
  return granted;
}

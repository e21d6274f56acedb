/** The app config names this channel as the default for pushes. */
const ALERT_CHANNEL_ID = 'alerts';
export const REMINDER_CHANNEL_ID = 'reminders';

/** Creates the Android channels, or renames them after a language change. Other platforms ignore it. */
export async function setNotificationChannels(notifications, { alertsName, remindersName }) {
  await notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: alertsName,
    importance: notifications.AndroidImportance.DEFAULT,
  });
  await notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: remindersName,
    importance: notifications.AndroidImportance.HIGH,
  });
}

import { REMINDER_LEAD_MS } from '../../functions/shared/liveSessions';
import { REMINDER_CHANNEL_ID } from '../alerts/notificationChannels';

/** iOS keeps 64 pending notifications and does not prefer the soonest, so the app stays below that. */
export const REMINDER_MAX_COUNT = 60;

const IDENTIFIER_PREFIX = 'rsvp:';

let lastRun = Promise.resolve();

function getIdentifier(session) {
  return `${IDENTIFIER_PREFIX}${session.id}`;
}

export function getReminderTimeMs(session) {
  return session.startsAt - REMINDER_LEAD_MS;
}

function scheduleReminder(notifications, session, content) {
  return notifications.scheduleNotificationAsync({
    identifier: getIdentifier(session),
    content: { ...content, data: { routeName: 'LiveSession', params: { sessionId: session.id } } },
    trigger: {
      type: notifications.SchedulableTriggerInputTypes.DATE,
      date: getReminderTimeMs(session),
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

async function replaceReminders(notifications, sessions, buildContent) {
  const dueSessions = sessions
    .filter((session) => getReminderTimeMs(session) > Date.now())
    .sort((first, second) => first.startsAt - second.startsAt)
    .slice(0, REMINDER_MAX_COUNT);
  const dueIdentifiers = dueSessions.map(getIdentifier);

  for (const { identifier } of await notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(IDENTIFIER_PREFIX) && !dueIdentifiers.includes(identifier)) {
      await notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  // Scheduling an identifier again replaces it. An unchanged reminder is scheduled again too, because
  // Android makes an alarm exact only if the permission was granted before it was set.
  for (const session of dueSessions) {
    await scheduleReminder(notifications, session, buildContent(session));
  }
}

/**
 * Leaves one reminder for each of `sessions`, with the `{ title, body }` of `buildContent(session)`.
 * Calls run one after another, so the last one decides.
 */
export function setReminders(notifications, sessions, buildContent) {
  lastRun = lastRun
    .then(() => replaceReminders(notifications, sessions, buildContent))
    .catch((error) => console.warn(`scheduling ${sessions.length} reminders failed: ${error.message}`));
  return lastRun;
}

export function clearReminders(notifications) {
  return setReminders(notifications, []);
}

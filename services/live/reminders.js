import { REMINDER_LEAD_MS } from '../../functions/shared/liveSessions';
import { REMINDER_CHANNEL_ID } from '../alerts/notificationChannels';

/** iOS keeps 64 pending notifications and does not prefer the soonest, so the app stays below that. */
export const REMINDER_MAX_COUNT = 60;

const IDENTIFIER_PREFIX = 'rsvp:';

let lastUpdatePromise = Promise.resolve();

function getIdentifier(session) {
  return `${IDENTIFIER_PREFIX}${session.id}`;
}

export function getReminderTimeMs(session) {
  return session.startsAt - REMINDER_LEAD_MS;
}

function scheduleReminder(notifications, session, content) {
  const data = { routeName: 'LiveSession', params: { sessionId: session.id }, startsAt: session.startsAt };

  return notifications.scheduleNotificationAsync({
    identifier: getIdentifier(session),
    content: { ...content, data },
    trigger: {
      type: notifications.SchedulableTriggerInputTypes.DATE,
      date: getReminderTimeMs(session),
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

function isReminderFor({ identifier, content }, session) {
  return identifier === getIdentifier(session) && content.data?.startsAt === session.startsAt;
}

async function replaceReminders(notifications, sessions, buildContent) {
  const upcomingSessions = sessions
    .filter((session) => session.startsAt > Date.now())
    .sort((first, second) => first.startsAt - second.startsAt)
    .slice(0, REMINDER_MAX_COUNT);

  // A reminder that is overdue stays until its session starts, because Android can deliver it late.
  for (const request of await notifications.getAllScheduledNotificationsAsync()) {
    const isCurrent = upcomingSessions.some((session) => isReminderFor(request, session));
    if (request.identifier.startsWith(IDENTIFIER_PREFIX) && !isCurrent) {
      await notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }
  // Scheduling an identifier again replaces it. An unchanged reminder is scheduled again too, because
  // Android makes an alarm exact only if the permission was granted before it was set.
  for (const session of upcomingSessions) {
    if (getReminderTimeMs(session) > Date.now()) {
      await scheduleReminder(notifications, session, buildContent(session));
    }
  }
}

/**
 * Leaves one reminder for each of `sessions`, with the `{ title, body }` of `buildContent(session)`.
 * Calls run one after another, so the last one determines the result.
 */
export function setReminders(notifications, sessions, buildContent) {
  lastUpdatePromise = lastUpdatePromise
    .then(() => replaceReminders(notifications, sessions, buildContent))
    .catch((error) => console.warn(`scheduling ${sessions.length} reminders failed: ${error.message}`));
  return lastUpdatePromise;
}

export function clearReminders(notifications) {
  return setReminders(notifications, []);
}

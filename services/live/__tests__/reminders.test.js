import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time';
import { createFakeNotifications } from '../../../tests/support/fakes/expoNotifications';
import { clearReminders, REMINDER_MAX_COUNT, setReminders } from '../reminders';

function buildContent(session) {
  return { title: session.id, body: 'Starts soon' };
}

function createDevice(platform = 'ios') {
  const notifications = createFakeNotifications({ platform, permission: 'granted' });
  return { notifications, system: notifications.system };
}

function buildSession(id, startsInMs) {
  return { id, startsAt: Date.now() + startsInMs };
}

afterEach(() => jest.restoreAllMocks());

test('a reminder is scheduled 60 minutes before the start, on the reminders channel', async () => {
  const { notifications, system } = createDevice('android');
  const session = buildSession('palette', 3 * HOUR_MS);

  await setReminders(notifications, [session], buildContent);

  expect(system.getScheduledRequests()).toMatchObject([
    { identifier: 'rsvp:palette', timeMs: session.startsAt - HOUR_MS, trigger: { channelId: 'reminders' } },
  ]);
});

test('a session that starts within the hour gets no reminder, and later sessions still do', async () => {
  const { notifications, system } = createDevice();
  const sessions = [buildSession('soon', 30 * MINUTE_MS), buildSession('later', 2 * HOUR_MS)];

  await setReminders(notifications, sessions, buildContent);

  expect(system.getScheduledRequests()).toMatchObject([{ identifier: 'rsvp:later' }]);
});

test('a moved session has one reminder, at its new time', async () => {
  const { notifications, system } = createDevice();
  const movedSession = buildSession('palette', 5 * HOUR_MS);

  await setReminders(notifications, [buildSession('palette', 3 * HOUR_MS)], buildContent);
  await setReminders(notifications, [movedSession], buildContent);

  expect(system.getScheduledRequests()).toMatchObject([{ timeMs: movedSession.startsAt - HOUR_MS }]);
});

test('a session that moves into the next hour loses its reminder', async () => {
  const { notifications, system } = createDevice();

  await setReminders(notifications, [buildSession('palette', 3 * HOUR_MS)], buildContent);
  await setReminders(notifications, [buildSession('palette', 20 * MINUTE_MS)], buildContent);

  expect(system.getScheduledRequests()).toEqual([]);
});

test('an overdue reminder that Android has not delivered yet is kept', async () => {
  const { notifications, system } = createDevice('android');
  const session = buildSession('palette', 3 * HOUR_MS);
  await setReminders(notifications, [session], buildContent);
  jest.spyOn(Date, 'now').mockReturnValue(session.startsAt - 50 * MINUTE_MS);

  await setReminders(notifications, [session], buildContent);

  expect(system.getScheduledRequests()).toMatchObject([{ identifier: 'rsvp:palette' }]);
});

test('an overdue reminder is cancelled once its session has started', async () => {
  const { notifications, system } = createDevice('android');
  const session = buildSession('palette', 3 * HOUR_MS);
  await setReminders(notifications, [session], buildContent);
  jest.spyOn(Date, 'now').mockReturnValue(session.startsAt);

  await setReminders(notifications, [session], buildContent);

  expect(system.getScheduledRequests()).toEqual([]);
});

test('with more RSVPs than iOS can hold, the soonest reminders are kept', async () => {
  const { notifications, system } = createDevice();
  const sessions = Array.from({ length: 70 }, (_, index) => buildSession(`s${index}`, (index + 2) * HOUR_MS));

  await setReminders(notifications, [...sessions].reverse(), buildContent);

  expect(system.getScheduledRequests().map((request) => request.content.title)).toEqual(
    sessions.slice(0, REMINDER_MAX_COUNT).map((session) => session.id),
  );
});

test('clearReminders also removes the reminders of a setReminders call that is still running', async () => {
  const { notifications, system } = createDevice();

  await Promise.all([
    setReminders(notifications, [buildSession('palette', 3 * HOUR_MS)], buildContent),
    clearReminders(notifications),
  ]);

  expect(system.getScheduledRequests()).toEqual([]);
});

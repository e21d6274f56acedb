import { queueReminderAlerts } from '../../../functions/live/reminderAlerts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { createDeviceToken } from '../../support/server/alerts.js';
import {
  adminFirestore,
  createMember,
  findDocuments,
  getSentPushes,
  Timestamp,
  waitForTriggers,
} from '../../support/index.js';
import { createLiveSession, getRsvpPath, setRsvp, updateLiveSession } from '../../support/server/live.js';

let member;

beforeAll(async () => {
  member = await createMember();
});

async function createSessionWithRsvp() {
  const session = await createLiveSession({ startsInMs: 30 * DAY_MS });
  await setRsvp(member, session, true);
  return session;
}

async function runScheduleBefore(startsAt, leadMinutes) {
  await queueReminderAlerts.handler({ nowMs: startsAt.getTime() - leadMinutes * MINUTE_MS });
  await waitForTriggers();
}

function findReminders(session) {
  return findDocuments('alerts', { refId: session.id });
}

test('no alert is added more than an hour ahead', async () => {
  const session = await createSessionWithRsvp();

  await runScheduleBefore(session.startsAt, 61);

  expect(await findReminders(session)).toEqual([]);
});

test('an hour ahead, the alert is added without a push', async () => {
  const token = await createDeviceToken(member);
  const session = await createSessionWithRsvp();

  await runScheduleBefore(session.startsAt, 60);

  expect(await findReminders(session)).toMatchObject([
    { userId: member.uid, type: 'reminder', title: session.title },
  ]);
  expect(getSentPushes(token)).toEqual([]);
});

test('a later run leaves a read alert read', async () => {
  const session = await createSessionWithRsvp();
  await runScheduleBefore(session.startsAt, 60);
  const [alert] = await findReminders(session);
  await adminFirestore.doc(`alerts/${alert.id}`).update({ read: true });

  await runScheduleBefore(session.startsAt, 55);

  expect(await findReminders(session)).toMatchObject([{ read: true }]);
});

test('a moved session has one alert, with its new time', async () => {
  const session = await createSessionWithRsvp();
  await runScheduleBefore(session.startsAt, 60);
  const startsAt = new Date(session.startsAt.getTime() + 2 * HOUR_MS);
  await updateLiveSession(session, { startsAt });

  await runScheduleBefore(startsAt, 60);

  expect(await findReminders(session)).toMatchObject([{ startsAt: Timestamp.fromDate(startsAt) }]);
});

test('every RSVP gets an alert when they fill more than one page', async () => {
  const session = await createLiveSession({ startsInMs: 30 * DAY_MS });
  const batch = adminFirestore.batch();
  for (let index = 0; index < 250; index += 1) {
    const uid = `attendee${index}`;
    batch.set(adminFirestore.doc(getRsvpPath({ uid }, session)), { sessionId: session.id, userId: uid });
  }
  await batch.commit();

  await runScheduleBefore(session.startsAt, 60);

  expect(await findReminders(session)).toHaveLength(250);
});

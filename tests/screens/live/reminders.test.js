import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../functions/shared/time';
import { adminFirestore, createMember, pressControl, renderApp, waitForDocument } from '../../support/app';
import { createFakeNotifications } from '../../support/fakes/expoNotifications';
import {
  createLiveSession,
  deleteLiveSession,
  getRsvpPath,
  setRsvp,
  updateLiveSession,
} from '../../support/server/live';
import { openSession, signOutThroughSettings, waitForReminders } from '../../support/screens/practice';

/** The RSVP is made on another phone, so this one learns of it at launch. */
async function launchWithReminder() {
  const [member, session] = await Promise.all([createMember(), createLiveSession()]);
  await setRsvp(member, session, true);
  const app = await renderApp({ member });
  await waitForReminders(app, [{ timeMs: session.startsAt.getTime() - HOUR_MS }]);
  return { app, member, session };
}

function returnToForeground(app) {
  app.setAppState('background');
  app.setAppState('active');
}

test('with notifications denied, the RSVP saves and a hint explains', async () => {
  const [member, session] = await Promise.all([createMember(), createLiveSession()]);
  const notifications = createFakeNotifications({ promptAnswer: 'denied' });
  const app = await openSession(session, { member, services: { notifications } });

  await pressControl(app.t('live.rsvp'));

  await waitForDocument(getRsvpPath(member, session));
  expect(await screen.findByText(app.t('live.remindersDenied'))).toBeOnTheScreen();
  expect(notifications.system.getScheduledRequests()).toEqual([]);
});

test('allowing notifications in the system settings schedules the missing reminder', async () => {
  const [member, session] = await Promise.all([createMember(), createLiveSession()]);
  await setRsvp(member, session, true);
  const notifications = createFakeNotifications({ permission: 'denied' });
  const app = await openSession(session, { member, services: { notifications } });
  await screen.findByText(app.t('live.remindersDenied'));

  notifications.system.setPermission('granted');
  returnToForeground(app);

  await waitForReminders(app, [{ identifier: `rsvp:${session.id}` }]);
});

test('a session that moves two hours later has one reminder, at its new time', async () => {
  const { app, session } = await launchWithReminder();
  const startsAtMs = session.startsAt.getTime() + 2 * HOUR_MS;

  await updateLiveSession(session, { startsAt: new Date(startsAtMs) });
  returnToForeground(app);

  await waitForReminders(app, [{ timeMs: startsAtMs - HOUR_MS }]);
});

test('a deleted session loses its reminder', async () => {
  const { app, session } = await launchWithReminder();

  await deleteLiveSession(session);
  returnToForeground(app);

  await waitForReminders(app, []);
});

test('an RSVP cancelled on another phone loses its reminder at the next launch', async () => {
  const { app, member, session } = await launchWithReminder();

  await setRsvp(member, session, false);
  await app.restartApp();

  await waitForReminders(app, []);
});

test('turning reminders off in the settings removes them', async () => {
  const { app, member } = await launchWithReminder();

  await adminFirestore.doc(`users/${member.uid}`).update({ 'notificationSettings.reminder': false });

  await waitForReminders(app, []);
});

test('signing out removes the reminders', async () => {
  const { app } = await launchWithReminder();

  await signOutThroughSettings(app);

  await waitForReminders(app, []);
});

import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/time';
import {
  adminFirestore,
  createMember,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import { signOutThroughSettings } from '../support/practiceScreens';
import { createFakeNotifications } from '../support/fakes/expoNotifications';
import {
  createLiveSession,
  deleteAllLiveSessions,
  deleteLiveSession,
  getRsvpPath,
  setRsvp,
  updateLiveSession,
} from '../support/live';

async function openSession(session, { member, ...options } = {}) {
  const route = ['LiveSession', { sessionId: session.id }];
  return renderApp({ member: member ?? (await createMember()), route, ...options });
}

function waitForReminders(app, expectedRequests) {
  return waitUntil(() =>
    expect(app.notifications.system.getScheduledRequests()).toMatchObject(expectedRequests),
  );
}

describe('the Live tab', () => {
  beforeEach(deleteAllLiveSessions);

  async function openLiveTab() {
    return renderApp({ member: await createMember(), route: ['Tabs', { screen: 'Live' }] });
  }

  test('without sessions it says that none is scheduled', async () => {
    const app = await openLiveTab();

    expect(await screen.findByText(app.t('live.emptyTitle'))).toBeOnTheScreen();
  });

  test('an upcoming session shows its host and RSVP count, and cannot be joined yet', async () => {
    const host = await createMember({ role: 'mentor' });
    await createLiveSession({ hostId: host.uid, rsvpCount: 42 });

    const app = await openLiveTab();

    expect(await screen.findByText(new RegExp(host.displayName))).toBeOnTheScreen();
    expect(screen.getByText(app.t('live.goingCount', { count: 42 }))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: app.t('live.join') })).toBeNull();
  });

  test('Join opens the stream link of a session that has started', async () => {
    const session = await createLiveSession({ startsInMs: -10 * MINUTE_MS });
    const app = await openLiveTab();

    await pressControl(app.t('live.join'));

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(session.streamUrl));
  });

  test('a past session opens its recording in the course player', async () => {
    const session = await createLiveSession({ startsInMs: -DAY_MS, recordingItemId: 'recording' });
    const app = await openLiveTab();

    await pressText(session.title);

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({ name: 'Course', params: { itemId: 'recording' } }),
    );
  });

  test('an RSVP made offline counts at once, and is sent once after a restart', async () => {
    const session = await createLiveSession({ rsvpCount: 4 });
    const app = await openLiveTab();
    await screen.findByText(session.title);
    await app.goOffline();

    await pressControl(app.t('live.rsvp'));
    await screen.findByText(app.t('live.goingCount', { count: 5 }));
    await app.restartApp();
    await app.goOnline();

    await waitForDocument(`liveSessionPreviews/${session.id}`, { rsvpCount: 5 });
  });
});

describe('a session', () => {
  test.each([
    ['RSVP', 3 * HOUR_MS, 'live.rsvp'],
    ['Join', -10 * MINUTE_MS, 'live.join'],
  ])('%s on a Pro session leads a free member to the paywall', async (_action, startsInMs, labelKey) => {
    const app = await openSession(await createLiveSession({ proOnly: true, startsInMs }));

    await pressControl(app.t(labelKey));

    await waitFor(() => expect(app.getCurrentRoute().name).toBe('Paywall'));
  });

  test('its shared link opens it', async () => {
    const session = await createLiveSession();
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    const app = await openSession(session);
    await pressControl(app.t('common.share'));
    const sharedUrl = shareSpy.mock.lastCall[0].message.split('\n').at(-1);

    await renderApp({ member: await createMember(), initialUrl: sharedUrl });

    expect(await screen.findByText(session.title)).toBeOnTheScreen();
  });

  test('an RSVP that the server refuses is rolled back with the reason', async () => {
    const session = await createLiveSession();
    const app = await openSession(session);
    await screen.findByText(session.title);
    await updateLiveSession(session, { startsAt: new Date(Date.now() - DAY_MS) });

    await pressControl(app.t('live.rsvp'));

    expect(await screen.findByText(app.t('refusals.sessionEnded'))).toBeOnTheScreen();
    await waitForReminders(app, []);
  });
});

describe('reminders', () => {
  /** The RSVP is made on another phone, so this one learns of it at launch. */
  async function launchWithReminder() {
    const [member, session] = await Promise.all([createMember(), createLiveSession()]);
    await setRsvp(member, session, true);
    const app = await renderApp({ member });
    await waitForReminders(app, [{ timeMs: session.startsAt.getTime() - HOUR_MS }]);
    return { app, member, session };
  }

  function reopenApp(app) {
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
    reopenApp(app);

    await waitForReminders(app, [{ identifier: `rsvp:${session.id}` }]);
  });

  test('a session that moves two hours later has one reminder, at its new time', async () => {
    const { app, session } = await launchWithReminder();
    const startsAtMs = session.startsAt.getTime() + 2 * HOUR_MS;

    await updateLiveSession(session, { startsAt: new Date(startsAtMs) });
    reopenApp(app);

    await waitForReminders(app, [{ timeMs: startsAtMs - HOUR_MS }]);
  });

  test('a deleted session loses its reminder', async () => {
    const { app, session } = await launchWithReminder();

    await deleteLiveSession(session);
    reopenApp(app);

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

  test('signing out removes them', async () => {
    const { app } = await launchWithReminder();

    await signOutThroughSettings(app);

    await waitForReminders(app, []);
  });
});

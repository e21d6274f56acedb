import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DAY_MS, MINUTE_MS } from '../../../functions/shared/time';
import { createMember, pressControl, pressText, renderApp, waitForDocument } from '../../support/app';
import { createLiveSession, deleteAllLiveSessions } from '../../support/server/live';

beforeEach(deleteAllLiveSessions);

async function openLiveTab() {
  return renderApp({ member: await createMember(), route: ['Tabs', { screen: 'Live' }] });
}

test('without sessions the tab says that none is scheduled', async () => {
  const app = await openLiveTab();

  expect(await screen.findByText(app.t('live.emptyTitle'))).toBeOnTheScreen();
});

test('an upcoming session shows its host and RSVP count', async () => {
  const host = await createMember({ role: 'mentor' });
  await createLiveSession({ hostId: host.uid, rsvpCount: 42 });

  const app = await openLiveTab();

  expect(await screen.findByText(new RegExp(host.displayName))).toBeOnTheScreen();
  expect(screen.getByText(app.t('live.goingCount', { count: 42 }))).toBeOnTheScreen();
});

test('an upcoming session cannot be joined yet', async () => {
  const session = await createLiveSession();

  const app = await openLiveTab();

  await screen.findByText(session.title);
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

async function rsvpOffline(session) {
  const app = await openLiveTab();
  await screen.findByText(session.title);
  await app.goOffline();
  await pressControl(app.t('live.rsvp'));
  await screen.findByRole('button', { name: app.t('live.going') });
  return app;
}

test('an RSVP made offline counts at once', async () => {
  const app = await rsvpOffline(await createLiveSession({ rsvpCount: 4 }));

  expect(screen.getByText(app.t('live.goingCount', { count: 5 }))).toBeOnTheScreen();
});

test('an RSVP made offline is sent once after a restart', async () => {
  const session = await createLiveSession({ rsvpCount: 4 });
  const app = await rsvpOffline(session);

  await app.restartApp();
  await app.goOnline();

  await waitForDocument(`liveSessionPreviews/${session.id}`, { rsvpCount: 5 });
});

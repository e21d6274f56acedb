import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../functions/shared/time';
import { createMember, getDocument, renderApp, waitForDocument, waitUntil } from '../support/app';
import { createLiveSession, deleteAllLiveSessions, getRsvpPath } from '../support/server/live';

async function rsvpToSessionInThreeHours() {
  await deleteAllLiveSessions();
  const session = await createLiveSession({ startsInMs: 3 * HOUR_MS, proOnly: true });
  const member = await createMember({ tier: 'pro', locale: 'ar' });
  const app = await renderApp({ member });
  const { system } = app.notifications;

  fireEvent.press(screen.getByRole('tab', { name: app.t('tabs.Live') }));
  fireEvent.press(await screen.findByRole('button', { name: app.t('live.rsvp') }));
  await waitForDocument(getRsvpPath(member, session));
  await waitUntil(() => system.getScheduledRequests().length === 1);

  return { app, system, member, session, reminderTimeMs: session.startsAt.getTime() - HOUR_MS };
}

test('an RSVP to a session that starts in 3 hours fires a reminder 2 hours later', async () => {
  const { system, session, reminderTimeMs } = await rsvpToSessionInThreeHours();

  await system.advanceTo(reminderTimeMs - MINUTE_MS);
  expect(system.getDeliveredNotifications()).toEqual([]);

  await system.advanceTo(reminderTimeMs);
  expect(system.getDeliveredNotifications()).toMatchObject([
    { request: { content: { title: session.title } } },
  ]);
});

test('cancelling the RSVP beforehand means that no reminder fires', async () => {
  const { app, system, member, session, reminderTimeMs } = await rsvpToSessionInThreeHours();

  fireEvent.press(await screen.findByRole('button', { name: app.t('live.going') }));
  await waitUntil(async () => (await getDocument(getRsvpPath(member, session))) === null);
  await waitUntil(() => system.getScheduledRequests().length === 0);
  await system.advanceTo(reminderTimeMs);

  expect(system.getDeliveredNotifications()).toEqual([]);
});

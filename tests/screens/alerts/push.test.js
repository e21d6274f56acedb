import { screen, waitFor } from '@testing-library/react-native';

import {
  createMember,
  findDocuments,
  renderApp,
  waitForDocument,
  waitForTriggers,
  waitUntil,
} from '../../support/app';
import { createAlert } from '../../support/server/alerts';
import { createChallenge } from '../../support/server/challenges';
import { createFakeNotifications } from '../../support/fakes/expoNotifications';
import { signOutThroughSettings } from '../../support/screens/practice';

async function tapPush(notifications, data) {
  notifications.system.tapNotification(await notifications.system.deliverPush({ title: 'Mashq', data }));
}

function findDeviceTokens(member) {
  return findDocuments('deviceTokens', { userId: member.uid });
}

test('signing in stores the device token', async () => {
  const member = await createMember();

  const app = await renderApp({ member });

  const token = await app.services.push.register();
  await waitUntil(async () =>
    expect(await findDeviceTokens(member)).toMatchObject([{ token, platform: 'ios' }]),
  );
});

test('signing out deletes the device token', async () => {
  const member = await createMember();
  const app = await renderApp({ member });
  await waitUntil(async () => (await findDeviceTokens(member)).length === 1);

  await signOutThroughSettings(app);

  expect(await findDeviceTokens(member)).toEqual([]);
});

test('a tap that launches the app opens its target', async () => {
  const challenge = await createChallenge();
  const notifications = createFakeNotifications({ permission: 'granted' });
  await tapPush(notifications, { routeName: 'Challenge', params: { challengeId: challenge.id } });

  await renderApp({ member: await createMember(), services: { notifications } });

  expect(await screen.findByRole('heading', { name: challenge.titleEn })).toBeOnTheScreen();
});

test('a tap on a push marks its alert read', async () => {
  const member = await createMember();
  const alert = await createAlert(member);
  const notifications = createFakeNotifications({ permission: 'granted' });
  await renderApp({ member, services: { notifications } });

  await tapPush(notifications, { routeName: 'Alerts', alertId: alert.id });

  await waitForDocument(`alerts/${alert.id}`, { read: true });
});

test('a tap on the push of a deleted alert shows no error', async () => {
  const notifications = createFakeNotifications({ permission: 'granted' });
  const app = await renderApp({ member: await createMember(), services: { notifications } });

  await tapPush(notifications, { routeName: 'Alerts', alertId: 'deleted' });
  await screen.findByText(app.t('alerts.emptyTitle'));
  await waitForTriggers();

  expect(screen.queryAllByText(app.t('refusals.forbidden')).length).toBe(0);
});

test('a tap on a push for a screen that the app lacks opens Alerts', async () => {
  const notifications = createFakeNotifications({ permission: 'granted' });
  const app = await renderApp({ member: await createMember(), services: { notifications } });

  await tapPush(notifications, { routeName: 'FutureScreen' });

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Alerts'));
});

test('a push that arrives in the foreground refreshes its target', async () => {
  const challenge = await createChallenge();
  const params = { challengeId: challenge.id };
  const app = await renderApp({ member: await createMember(), route: ['Challenge', params] });
  await screen.findByRole('heading', { name: challenge.titleEn });

  await createChallenge({ id: challenge.id, titleEn: 'Renamed challenge' });
  app.services.push.emitNotification({ data: { routeName: 'Challenge', params } });

  expect(await screen.findByRole('heading', { name: 'Renamed challenge' })).toBeOnTheScreen();
});

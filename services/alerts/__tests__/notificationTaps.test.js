import { createFakeNotifications } from '../../../tests/support/fakes/expoNotifications';
import { subscribeToNotificationTaps } from '../notificationTaps';

const DATA = { routeName: 'Challenge', params: { challengeId: 'bookshop-logo' } };

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function createDevice() {
  const values = new Map();
  const storage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
  const notifications = createFakeNotifications({ permission: 'granted' });
  const notification = await notifications.system.deliverPush({ title: 'Your review is in', data: DATA });
  const onTap = jest.fn();

  return {
    onTap,
    launchApp: () => subscribeToNotificationTaps({ notifications, storage, onTap }),
    tapNotification: () => notifications.system.tapNotification(notification),
  };
}

test('a tap while the app runs reports the data of the notification', async () => {
  const device = await createDevice();

  device.launchApp();
  device.tapNotification();
  await flushPromises();

  expect(device.onTap.mock.calls).toEqual([[DATA]]);
});

test('the launching tap is reported once, even when the listener also receives it', async () => {
  const device = await createDevice();

  device.tapNotification();
  device.launchApp();
  device.tapNotification();
  await flushPromises();

  expect(device.onTap.mock.calls).toEqual([[DATA]]);
});

test('a launching tap that Android delivers again after a relaunch is ignored', async () => {
  const device = await createDevice();
  device.tapNotification();
  const quitApp = device.launchApp();
  await flushPromises();
  quitApp();

  device.tapNotification();
  device.launchApp();
  await flushPromises();

  expect(device.onTap).toHaveBeenCalledTimes(1);
});

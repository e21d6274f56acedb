import { createFakeNotifications } from '../../../tests/support/fakes/expoNotifications';
import { createNotificationPush } from '../notificationPush';

function createPush(options) {
  const notifications = createFakeNotifications(options);
  return { notifications, push: createNotificationPush({ notifications }) };
}

test.each(['ios', 'android'])(
  'on %s, register asks for permission and returns the token',
  async (platform) => {
    const { push } = createPush({ platform });

    expect(await push.register()).toBe(`${platform}-device-token`);
  },
);

test('register returns null when the member refuses the prompt', async () => {
  const { push } = createPush({ promptAnswer: 'denied' });

  expect(await push.register()).toBeNull();
});

test('register returns null when the build has no push credentials', async () => {
  const { push, notifications } = createPush({ platform: 'android' });
  jest.spyOn(notifications, 'getDevicePushTokenAsync').mockRejectedValue(new Error('no FirebaseApp'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await push.register()).toBeNull();
});

test('onReceive reports foreground notifications until it is unsubscribed', async () => {
  const { push, notifications } = createPush({ permission: 'granted' });
  const handler = jest.fn();
  const content = { title: 'New reply', body: 'Oud poster', data: { routeName: 'Alerts' } };

  const unsubscribe = push.onReceive(handler);
  await notifications.system.deliverPush(content, { isForeground: true });
  unsubscribe();
  await notifications.system.deliverPush(content, { isForeground: true });

  expect(handler.mock.calls).toEqual([[content]]);
});

test('setBadge sets the number on the app icon', async () => {
  const { push, notifications } = createPush({ permission: 'granted' });

  await push.setBadge(5);

  expect(notifications.system.getBadgeCount()).toBe(5);
});

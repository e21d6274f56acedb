import { createFakeNotifications } from '../../../tests/support/fakes/expoNotifications';
import { showForegroundNotifications } from '../foregroundNotifications';

const OPEN_ROUTE = { name: 'Conversation', params: { conversationId: 'open' } };

function deliverInForeground(data) {
  const notifications = createFakeNotifications({ permission: 'granted' });
  showForegroundNotifications(notifications, () => OPEN_ROUTE);
  return notifications.system.deliverPush({ title: 'Omar', data }, { isForeground: true });
}

test('a notification about another screen is shown', async () => {
  const data = { routeName: 'Conversation', params: { conversationId: 'other' } };

  expect(await deliverInForeground(data)).not.toBeNull();
});

test('a notification about the open screen is not shown', async () => {
  const data = { routeName: 'Conversation', params: { conversationId: 'open' } };

  expect(await deliverInForeground(data)).toBeNull();
});

test('a notification without data is shown', async () => {
  expect(await deliverInForeground(undefined)).not.toBeNull();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { countUnreadAlerts, createAlerts } from '../support/server/alerts';
import { createMember, renderApp, waitUntil } from '../support/app';
import { createFakeNotifications } from '../support/fakes/expoNotifications';

test('Mark all read shows 5 unread alerts as read, and clears the notifications and the icon badge', async () => {
  const member = await createMember({ locale: 'ar' });
  await createAlerts(member, 5);
  const app = await renderApp({ member });
  const { system } = app.notifications;
  const unreadLabel = new RegExp(`^${app.t('alerts.unread')}`);
  await waitUntil(() => system.getBadgeCount() === 5);
  await system.deliverPush({ title: 'Your review is in' });

  fireEvent.press(await screen.findByRole('button', { name: app.t('alerts.bellUnread', { total: 5 }) }));
  expect((await screen.findAllByLabelText(unreadLabel)).length).toBe(5);
  fireEvent.press(screen.getByRole('button', { name: app.t('alerts.markAllRead') }));

  await waitUntil(async () => (await countUnreadAlerts(member)) === 0);
  await waitUntil(() => screen.queryAllByLabelText(unreadLabel).length === 0);
  expect(screen.getAllByText(app.t('alerts.sentences.review', { score: 4, total: 5 })).length).toBe(5);
  expect(system.getBadgeCount()).toBe(0);
  expect(system.getDeliveredNotifications()).toEqual([]);
});

test('having no unread alerts does not clear a delivered reminder', async () => {
  const notifications = createFakeNotifications({ platform: Platform.OS, permission: 'granted' });
  const reminder = await notifications.system.deliverPush({ title: 'Building a palette' });

  const app = await renderApp({
    member: await createMember(),
    route: ['Alerts'],
    services: { notifications },
  });
  await screen.findByText(app.t('alerts.emptyTitle'));

  expect(notifications.system.getDeliveredNotifications()).toEqual([reminder]);
});

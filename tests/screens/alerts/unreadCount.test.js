import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../functions/shared/time';
import { formatUnreadCount } from '../../../utils/format';
import { countUnreadAlerts, createAlert, createAlerts } from '../../support/server/alerts';
import { createDocument, createMember, pressControl, renderApp, waitUntil } from '../../support/app';

function findBell(app, unreadCount) {
  return screen.findByRole('button', { name: app.t('alerts.bellUnread', { total: unreadCount }) });
}

test('the count leaves out blocked members and reported comments', async () => {
  const member = await createMember({ hiddenUserIds: ['blockedMember'] });
  const target = { targetType: 'comment', targetId: 'reported', createdAt: new Date() };
  await createDocument(`users/${member.uid}/hiddenTargets`, { id: 'comment_reported', ...target });
  await createAlert(member);
  await createAlert(member, { type: 'like', actorId: 'blockedMember' });
  await createAlert(member, { type: 'reply', variant: 'reply', actorId: 'other', commentId: 'reported' });

  const app = await renderApp({ member });

  expect(await findBell(app, 1)).toBeOnTheScreen();
  await waitUntil(() => app.services.push.getBadgeCount() === 1);
});

test('1,000 unread alerts show as 99+', async () => {
  const member = await createMember();
  await createAlerts(member, 1000);

  const app = await renderApp({ member });

  expect(await findBell(app, '99+')).toBeOnTheScreen();
});

describe('Mark all read', () => {
  const UNREAD_LABEL = /^Unread/;

  /** Opens Alerts with `alertCount` unread alerts from yesterday. */
  async function openUnreadAlerts(alertCount) {
    const member = await createMember();
    await createAlerts(member, alertCount, () => ({ createdAt: new Date(Date.now() - DAY_MS) }));
    const app = await renderApp({ member });
    fireEvent.press(await findBell(app, formatUnreadCount(alertCount)));
    await screen.findAllByLabelText(UNREAD_LABEL);
    return { app, member };
  }

  function waitForAllShownRead(app) {
    return waitUntil(
      () => screen.queryAllByLabelText(UNREAD_LABEL).length === 0 && app.services.push.getBadgeCount() === 0,
    );
  }

  test('it clears 1,000 unread alerts', async () => {
    const { app, member } = await openUnreadAlerts(1000);

    await pressControl(app.t('alerts.markAllRead'));

    await waitUntil(async () => (await countUnreadAlerts(member)) === 0);
    await waitForAllShownRead(app);
  });

  test('the list and the badge clear before the server answers', async () => {
    const { app, member } = await openUnreadAlerts(30);
    app.holdCalls('markAllAlertsRead');

    await pressControl(app.t('alerts.markAllRead'));

    await waitForAllShownRead(app);
    expect(await countUnreadAlerts(member)).toBe(30);
  });

  test('it takes effect offline', async () => {
    const { app } = await openUnreadAlerts(2);
    await app.goOffline();

    await pressControl(app.t('alerts.markAllRead'));

    await waitForAllShownRead(app);
  });

  test('an alert that arrives before the phone reconnects stays unread', async () => {
    const { app, member } = await openUnreadAlerts(2);
    await app.goOffline();
    await pressControl(app.t('alerts.markAllRead'));
    await waitForAllShownRead(app);

    await createAlert(member);
    await app.goOnline();

    await waitUntil(async () => (await countUnreadAlerts(member)) === 1);
    await waitUntil(() => app.services.push.getBadgeCount() === 1);
  });
});

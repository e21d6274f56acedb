import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../functions/shared/time';
import { countUnreadAlerts, createAlert, createAlerts } from '../support/alerts';
import {
  createDocument,
  createMember,
  createPost,
  findDocuments,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import { createChallenge } from '../support/challenges';
import { createFakeNotifications } from '../support/fakes/expoNotifications';
import { createLike } from '../support/posts';
import { signOutThroughSettings } from '../support/practiceScreens';

function findBell(app, unreadCount) {
  return screen.findByRole('button', { name: app.t('alerts.bellUnread', { total: unreadCount }) });
}

describe('the list', () => {
  function openAlerts(member) {
    return renderApp({ member, route: ['Alerts'] });
  }

  test('a like appears while the screen is open', async () => {
    const [member, admirer] = await Promise.all([createMember(), createMember()]);
    const post = await createPost({ authorId: member.uid });
    const app = await openAlerts(member);
    await screen.findByText(app.t('alerts.emptyTitle'));

    await createLike(admirer.uid, post.id);

    const sentence = app.t('alerts.sentences.like', { name: admirer.displayName });
    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  });

  test('alerts are grouped by age', async () => {
    const member = await createMember();
    await createAlert(member, { createdAt: new Date(Date.now() - 3 * DAY_MS) });
    await createAlert(member, { createdAt: new Date(Date.now() - 30 * DAY_MS) });

    const app = await openAlerts(member);

    expect(await screen.findByText(app.t('alerts.ageGroups.thisWeek'))).toBeOnTheScreen();
    expect(screen.getByText(app.t('alerts.ageGroups.earlier'))).toBeOnTheScreen();
  });

  test('a page of hidden alerts does not keep the next page from loading', async () => {
    const member = await createMember({ hiddenUserIds: ['blockedMember'] });
    await createAlerts(member, 21, (index) => (index < 20 ? { actorId: 'blockedMember' } : { score: 2 }));

    const app = await openAlerts(member);

    expect(
      await screen.findByText(app.t('alerts.sentences.review', { score: 2, total: 5 })),
    ).toBeOnTheScreen();
  });

  test.each(['<b>x</b>', '{{count}}'])('the name %s is shown as typed', async (displayName) => {
    const [member, actor] = await Promise.all([createMember(), createMember({ displayName })]);
    await createAlert(member, { type: 'like', actorId: actor.uid, likeCount: 3 });

    await openAlerts(member);

    expect(await screen.findByText(`${displayName} and 2 others liked your post`)).toBeOnTheScreen();
  });

  test('pressing an alert opens its target and marks it read', async () => {
    const [member, challenge] = await Promise.all([createMember(), createChallenge()]);
    const alert = await createAlert(member, { refId: challenge.id });
    const app = await openAlerts(member);

    await pressText(app.t('alerts.sentences.review', { score: 4, total: 5 }));

    expect(await screen.findByRole('heading', { name: challenge.titleEn })).toBeOnTheScreen();
    await waitForDocument(`alerts/${alert.id}`, { read: true });
  });

  test('an alert whose target is gone says so', async () => {
    const member = await createMember();
    await createAlert(member, { type: 'reminder', refId: 'deleted', title: 'Palette', startsAt: new Date() });
    const app = await openAlerts(member);

    await pressText(/^Palette starts at/);

    expect(await screen.findByText(app.t('live.goneTitle'))).toBeOnTheScreen();
  });
});

describe('the unread count', () => {
  test('it leaves out blocked members and reported comments', async () => {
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

  test('1,000 unread alerts show as 99+, and Mark all read clears every one', async () => {
    const member = await createMember();
    await createAlerts(member, 1000);
    const app = await renderApp({ member });

    fireEvent.press(await findBell(app, '99+'));
    await pressControl(app.t('alerts.markAllRead'));

    await waitUntil(async () => (await countUnreadAlerts(member)) === 0);
    await waitUntil(() => app.services.push.getBadgeCount() === 0);
  });

  test('Mark all read works offline, and spares an alert that arrives before the phone reconnects', async () => {
    const member = await createMember();
    await createAlerts(member, 2, () => ({ createdAt: new Date(Date.now() - DAY_MS) }));
    const app = await renderApp({ member });
    fireEvent.press(await findBell(app, 2));
    await screen.findByRole('button', { name: app.t('alerts.markAllRead') });
    await app.goOffline();

    await pressControl(app.t('alerts.markAllRead'));
    await waitUntil(() => app.services.push.getBadgeCount() === 0);
    await createAlert(member);
    await app.goOnline();

    await waitUntil(async () => (await countUnreadAlerts(member)) === 1);
    await waitUntil(() => app.services.push.getBadgeCount() === 1);
  });
});

describe('push', () => {
  async function tapPush(notifications, data) {
    notifications.system.tapNotification(await notifications.system.deliverPush({ title: 'Mashq', data }));
  }

  test('signing in stores the device token, and signing out deletes it', async () => {
    const member = await createMember();
    const app = await renderApp({ member });
    const findTokens = () => findDocuments('deviceTokens', { userId: member.uid });
    const token = await app.services.push.register();
    await waitUntil(async () => expect(await findTokens()).toMatchObject([{ token, platform: 'ios' }]));

    await signOutThroughSettings(app);

    expect(await findTokens()).toEqual([]);
  });

  test('a tap that launches the app opens its target', async () => {
    const challenge = await createChallenge();
    const notifications = createFakeNotifications({ permission: 'granted' });
    await tapPush(notifications, { routeName: 'Challenge', params: { challengeId: challenge.id } });

    await renderApp({ member: await createMember(), services: { notifications } });

    expect(await screen.findByRole('heading', { name: challenge.titleEn })).toBeOnTheScreen();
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
});

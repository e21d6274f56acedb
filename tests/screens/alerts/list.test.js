import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../functions/shared/time';
import { createAlert, createAlerts } from '../../support/server/alerts';
import { createMember, createPost, pressText, renderApp, waitForDocument } from '../../support/app';
import { createChallenge } from '../../support/server/challenges';
import { createLike } from '../../support/server/posts';

function openAlerts(member) {
  return renderApp({ member, route: ['Alerts'] });
}

test('a like appears while the screen is open', async () => {
  const [member, actor] = await Promise.all([createMember(), createMember()]);
  const post = await createPost({ authorId: member.uid });
  const app = await openAlerts(member);
  await screen.findByText(app.t('alerts.emptyTitle'));

  await createLike(actor.uid, post.id);

  const sentence = app.t('alerts.sentences.like', { name: actor.displayName });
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

  expect(await screen.findByText(app.t('alerts.sentences.review', { score: 2, total: 5 }))).toBeOnTheScreen();
});

test.each(['<b>x</b>', '{{count}}'])('the name %s is shown as typed', async (displayName) => {
  const [member, actor] = await Promise.all([createMember(), createMember({ displayName })]);
  await createAlert(member, { type: 'like', actorId: actor.uid, likeCount: 3 });

  await openAlerts(member);

  expect(await screen.findByText(`${displayName} and 2 others liked your post`)).toBeOnTheScreen();
});

test('pressing an alert opens its target', async () => {
  const [member, challenge] = await Promise.all([createMember(), createChallenge()]);
  await createAlert(member, { refId: challenge.id });
  const app = await openAlerts(member);

  await pressText(app.t('alerts.sentences.review', { score: 4, total: 5 }));

  expect(await screen.findByRole('heading', { name: challenge.titleEn })).toBeOnTheScreen();
});

test('pressing an alert marks it read', async () => {
  const member = await createMember();
  const alert = await createAlert(member);
  const app = await openAlerts(member);

  await pressText(app.t('alerts.sentences.review', { score: 4, total: 5 }));

  await waitForDocument(`alerts/${alert.id}`, { read: true });
});

test('an alert whose target was deleted says so', async () => {
  const member = await createMember();
  await createAlert(member, { type: 'reminder', refId: 'deleted', title: 'Palette', startsAt: new Date() });
  const app = await openAlerts(member);

  await pressText(/^Palette starts at/);

  expect(await screen.findByText(app.t('live.goneTitle'))).toBeOnTheScreen();
});

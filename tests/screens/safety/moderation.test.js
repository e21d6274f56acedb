import { fireEvent, screen } from '@testing-library/react-native';

import { TERM_LIST_PATH } from '../../../functions/shared/safety';
import {
  adminFirestore,
  createId,
  createMember,
  fillField,
  getDocument,
  pressControl,
  renderApp,
} from '../../support/app';
import { blockMember, buildVoiceContent, createGroup, sendMessage } from '../../support/server/chat';
import {
  applyAction,
  createPostReport,
  createReportedPost,
  deleteAllReports,
  sendReport,
} from '../../support/server/safety';

let moderator;

beforeEach(async () => {
  await deleteAllReports();
  moderator = await createMember({ role: 'moderator' });
});

async function openModeration(section = 'open') {
  const app = await renderApp({ member: moderator, route: ['Moderation'] });
  await pressControl(app.t(`moderation.sections.${section}`));
  return app;
}

function findEmptyQueue({ t }) {
  return screen.findByText(t('moderation.empty.open.title'));
}

describe('open reports', () => {
  test('duplicates share one card, which can show every note', async () => {
    const { post } = await createReportedPost();
    await createPostReport(post, { note: 'Second note' });
    await createPostReport(post, { note: 'Third note' });
    const { t } = await openModeration();

    await pressControl(t('moderation.showAll'));

    expect(screen.getAllByText(post.body)).toHaveLength(1);
    expect(screen.getByText(new RegExp(t('moderation.reportCount', { count: 3 })))).toBeVisible();
    expect(screen.getByText('Third note')).toBeVisible();
  });

  test('a card shows the content as it was when reported', async () => {
    const { post } = await createReportedPost();
    await adminFirestore.doc(`posts/${post.id}`).update({ body: 'Harmless now' });

    await openModeration();

    expect(await screen.findByText(post.body)).toBeVisible();
  });

  test("the moderator's own block hides nothing", async () => {
    const { author, post } = await createReportedPost();
    await blockMember(moderator, author);

    await openModeration();

    expect(await screen.findByText(post.body)).toBeVisible();
    expect(await screen.findByText(author.displayName)).toBeVisible();
  });

  test('a reported voice note can be played', async () => {
    const [reporter, sender] = await Promise.all([createMember(), createMember({ tier: 'pro' })]);
    const conversationId = await createGroup([reporter, sender]);
    const targetId = await sendMessage(sender, conversationId, buildVoiceContent());
    await sendReport(reporter, { targetType: 'message', targetId, conversationId });
    const { t } = await openModeration();

    await pressControl(t('playback.actions.play'));

    expect(await screen.findByRole('button', { name: t('playback.actions.pause') })).toBeVisible();
  });

  test('three quick taps on Dismiss make one decision', async () => {
    const { report } = await createReportedPost();
    const app = await openModeration();
    const dismissButton = await screen.findByRole('button', { name: app.t('moderation.actions.dismiss') });

    [1, 2, 3].forEach(() => fireEvent.press(dismissButton));

    await findEmptyQueue(app);
    expect(app.getCallCount('applyModerationAction')).toBe(1);
    expect(await getDocument(`reports/${report.id}`)).toMatchObject({ state: 'dismissed' });
  });

  test('removed content reads "Removed by moderators"', async () => {
    const { post } = await createReportedPost();
    const app = await openModeration();

    await pressControl(app.t('moderation.actions.remove'));
    await pressControl(app.t('moderation.remove.confirm'));
    await findEmptyQueue(app);
    app.navigateTo('PostDetail', { postId: post.id });

    expect(await screen.findByText(app.t('common.removedByModerators'))).toBeVisible();
  });

  test.each([
    ['suspend', 'visible'],
    ['suspendAndRemove', 'removed'],
  ])('choosing %s suspends the author and leaves the post %s', async (action, postStatus) => {
    const { author, post } = await createReportedPost();
    const app = await openModeration();

    await pressControl(app.t('moderation.actions.suspend'));
    await pressControl(app.t(`moderation.suspend.${action}`));

    await findEmptyQueue(app);
    expect(await getDocument(`users/${author.uid}`)).toMatchObject({ status: 'suspended' });
    expect(await getDocument(`posts/${post.id}`)).toMatchObject({ status: postStatus });
  });

  test('a report that another moderator has settled leaves the queue with a message', async () => {
    const { post, report } = await createReportedPost();
    const app = await openModeration();
    await screen.findByText(post.body);
    await applyAction(await createMember({ role: 'moderator' }), report.id, 'remove');

    await pressControl(app.t('moderation.actions.dismiss'));

    expect(await screen.findByText(app.t('refusals.reportSettled'))).toBeVisible();
    expect(await findEmptyQueue(app)).toBeVisible();
  });

  test('a decision that does not reach the server leaves the card', async () => {
    const { post } = await createReportedPost();
    const app = await openModeration();
    app.failCalls('applyModerationAction');

    await pressControl(app.t('moderation.actions.dismiss'));

    expect(await screen.findByText(app.t('refusals.network'))).toBeVisible();
    expect(screen.getByText(post.body)).toBeVisible();
  });
});

test('a handled report shows its outcome and its moderator', async () => {
  const { report } = await createReportedPost();
  await applyAction(moderator, report.id, 'remove');

  const { t } = await openModeration('handled');

  expect(await screen.findByText(t('moderation.outcomes.remove'))).toBeVisible();
  expect(screen.getByText(new RegExp(moderator.displayName))).toBeVisible();
});

test('a suspended member can be reinstated', async () => {
  // The list is ordered by name, and holds other tests' members too.
  const member = await createMember({ status: 'suspended', displayName: createId('0') });
  const { t } = await openModeration('suspended');

  await pressControl(t('moderation.reinstate.label', { name: member.displayName }));
  await screen.findByText(t('moderation.reinstate.message'));
  fireEvent.press(screen.getByLabelText(t('moderation.reinstate.action')));

  await screen.findByText(t('moderation.reinstate.done'));
  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ status: 'active' });
});

describe('the word filter', () => {
  beforeEach(() => adminFirestore.doc(TERM_LIST_PATH).set({ terms: ['casino'] }));
  afterEach(() => adminFirestore.doc(TERM_LIST_PATH).delete());

  test('a term can be added', async () => {
    const { t } = await openModeration('terms');

    await fillField(t('moderation.terms.label'), 'مراهنات');
    await pressControl(t('moderation.terms.add'));

    await screen.findByLabelText(t('moderation.terms.remove', { term: 'مراهنات' }));
    expect(await getDocument(TERM_LIST_PATH)).toMatchObject({ terms: ['مراهنات', 'casino'] });
  });

  test('a term can be removed', async () => {
    const { t } = await openModeration('terms');

    await pressControl(t('moderation.terms.remove', { term: 'casino' }));
    await pressControl(t('common.delete'));

    expect(await screen.findByText(t('moderation.empty.terms.title'))).toBeVisible();
  });
});

test('a mentor who reaches the screen sees no queue', async () => {
  const { t } = await renderApp({ member: await createMember({ role: 'mentor' }), route: ['Moderation'] });

  expect(await screen.findByText(t('moderation.forbiddenTitle'))).toBeVisible();
});

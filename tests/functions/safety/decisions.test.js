import { doc, getDoc } from 'firebase/firestore';

import { SETTLEMENT_PAGE_SIZE } from '../../../functions/safety/settleReports.js';
import {
  buildImage,
  createClient,
  createMember,
  createPost,
  expectRefusal,
  findDocuments,
  getDocument,
  waitForTriggers,
} from '../../support/index.js';
import {
  applyAction,
  createPostReport,
  createReportedPost,
  findReports,
} from '../../support/server/safety.js';

let moderator;

beforeAll(async () => {
  moderator = await createMember({ role: 'moderator' });
});

async function getStatus(path) {
  return (await getDocument(path)).status;
}

describe.each([
  ['applyModerationAction', { reportId: 'report', action: 'remove' }],
  ['reinstateMember', { userId: 'member' }],
  ['updateTermList', { term: 'spam', isListed: true }],
])('%s refuses', (name, input) => {
  test.each([
    ['a free member', {}, 'forbidden'],
    ['a Pro member', { tier: 'pro' }, 'forbidden'],
    ['a mentor', { role: 'mentor' }, 'forbidden'],
    ['a suspended moderator', { role: 'moderator', status: 'suspended' }, 'suspended'],
  ])('%s', async (_description, fields, reason) => {
    await expectRefusal((await createMember(fields)).callFunction(name, input), reason);
  });

  test('a signed-out caller', async () => {
    await expectRefusal(createClient().callFunction(name, input), 'unauthenticated');
  });
});

test.each([
  ['dismiss', { state: 'dismissed', postStatus: 'visible', authorStatus: 'active' }],
  ['remove', { state: 'actioned', postStatus: 'removed', authorStatus: 'active' }],
  ['suspend', { state: 'actioned', postStatus: 'visible', authorStatus: 'suspended' }],
  ['suspendAndRemove', { state: 'actioned', postStatus: 'removed', authorStatus: 'suspended' }],
])('%s has its effect and records the moderator', async (action, { state, postStatus, authorStatus }) => {
  const { author, post, report } = await createReportedPost();

  await applyAction(moderator, report.id, action);

  expect(await getDocument(`reports/${report.id}`)).toMatchObject({
    state,
    action,
    handledBy: moderator.uid,
  });
  expect(await getStatus(`posts/${post.id}`)).toBe(postStatus);
  expect(await getStatus(`users/${author.uid}`)).toBe(authorStatus);
});

describe('settlement', () => {
  test('one decision settles every report on the target, beyond one page too', async () => {
    const { post, report } = await createReportedPost();
    await Promise.all(Array.from({ length: SETTLEMENT_PAGE_SIZE }, () => createPostReport(post)));

    await applyAction(moderator, report.id, 'dismiss');
    await waitForTriggers();

    expect(await findDocuments('reports', { targetId: post.id, state: 'open' })).toEqual([]);
  });

  test("a report on the author's other post stays open", async () => {
    const { author, report } = await createReportedPost();
    const otherReport = await createPostReport(await createPost({ authorId: author.uid }));

    await applyAction(moderator, report.id, 'remove');

    expect(await getDocument(`reports/${otherReport.id}`)).toMatchObject({ state: 'open' });
  });

  test('a second decision on the same report is refused', async () => {
    const { report } = await createReportedPost();
    await applyAction(moderator, report.id, 'dismiss');

    await expectRefusal(applyAction(moderator, report.id, 'remove'), 'reportSettled');
  });

  test('a settled report keeps only an excerpt of its copy', async () => {
    const { post, report } = await createReportedPost({ body: 'x'.repeat(1000), images: [buildImage()] });

    await applyAction(moderator, report.id, 'remove');

    expect(await findReports(post.id)).toMatchObject([
      { preview: { text: `${'x'.repeat(199)}…`, images: [] }, mediaUrls: [] },
    ]);
  });
});

describe('suspension', () => {
  test('stops a member who still holds a valid token, in callables and in rules', async () => {
    const { author, post, report } = await createReportedPost();

    await applyAction(moderator, report.id, 'suspend');

    await expectRefusal(author.callFunction('deletePost', { postId: post.id }), 'suspended');
    await expect(getDoc(doc(author.firestore, 'posts', post.id))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('of a moderator is refused, and their post and its report stay', async () => {
    const { post, report } = await createReportedPost({ authorFields: { role: 'moderator' } });

    await expectRefusal(applyAction(moderator, report.id, 'suspendAndRemove'), 'moderatorProtected');

    expect(await getStatus(`posts/${post.id}`)).toBe('visible');
    expect(await findReports(post.id)).toMatchObject([{ state: 'open' }]);
  });

  test('ends when a moderator reinstates the member, who gets an alert', async () => {
    const member = await createMember({ status: 'suspended' });

    await moderator.callFunction('reinstateMember', { userId: member.uid });

    expect(await getStatus(`users/${member.uid}`)).toBe('active');
    expect(await findDocuments('alerts', { userId: member.uid })).toMatchObject([{ variant: 'reinstated' }]);
  });

  test('reinstating cannot bring back an account that is being deleted', async () => {
    const member = await createMember({ status: 'deleted' });

    await moderator.callFunction('reinstateMember', { userId: member.uid });

    expect(await getStatus(`users/${member.uid}`)).toBe('deleted');
  });
});

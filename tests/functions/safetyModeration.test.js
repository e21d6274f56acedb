import { doc, getDoc } from 'firebase/firestore';

import { SETTLEMENT_PAGE_SIZE } from '../../functions/safety/settleReports.js';
import { createAlert } from '../support/alerts.js';
import { createGroup, getConversation, getMessages, sendMessage } from '../support/chatFactories.js';
import { createComment, getCommentPath } from '../support/comments.js';
import {
  buildImage,
  createClient,
  createId,
  createMember,
  createPost,
  expectRefusal,
  findDocuments,
  getDeletedFileUrls,
  getDocument,
  waitForDocument,
  waitForTriggers,
} from '../support/index.js';
import {
  applyAction,
  createPostReport,
  createReportedPost,
  findReports,
  sendReport,
} from '../support/safety.js';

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

describe('removal', () => {
  test('leaves nothing of a post in the document, its preview or an alert', async () => {
    const { post, report } = await createReportedPost({ images: [buildImage()] });
    const alert = await createAlert(moderator, { type: 'reply', refId: post.id, title: post.title });

    await applyAction(moderator, report.id, 'remove');
    await waitForTriggers();

    const blankFields = { status: 'removed', title: '', body: '', imageUrls: [] };
    expect(await getDocument(`posts/${post.id}`)).toMatchObject(blankFields);
    expect(await getDocument(`postPreviews/${post.id}`)).toMatchObject({ ...blankFields, searchTokens: [] });
    expect(await getDocument(`alerts/${alert.id}`)).toBeNull();
  });

  test('alerts the author without naming the moderator', async () => {
    const { author, report } = await createReportedPost();

    await applyAction(moderator, report.id, 'remove');

    expect(await findDocuments('alerts', { userId: author.uid })).toMatchObject([
      { type: 'moderation', variant: 'removed', targetType: 'post', actorId: null },
    ]);
  });

  test('blanks a comment and its pin', async () => {
    const post = await createPost({ authorId: createId('author') });
    const comment = await createComment(post, { pin: { imageIndex: 0, x: 0.5, y: 0.5, number: 1 } });
    const input = { targetType: 'comment', targetId: comment.id, postId: post.id };

    await applyAction(moderator, await sendReport(moderator, input), 'remove');

    expect(await getDocument(getCommentPath(comment))).toMatchObject({
      status: 'removed',
      body: '',
      pin: null,
    });
  });

  test('blanks a message and its preview in the conversation list', async () => {
    const sender = await createMember({ tier: 'pro' });
    const conversationId = await createGroup([moderator, sender]);
    const targetId = await sendMessage(sender, conversationId, 'An insult');
    const reportId = await sendReport(moderator, { targetType: 'message', targetId, conversationId });

    await applyAction(moderator, reportId, 'remove');
    await waitForTriggers();

    expect(await getMessages(conversationId)).toMatchObject([{ status: 'removed', text: null }]);
    expect(JSON.stringify(await getConversation(conversationId))).not.toContain('An insult');
  });

  test("resets a member's name and avatar", async () => {
    const member = await createMember({ avatarUrl: buildImage().url });

    await applyAction(
      moderator,
      await sendReport(moderator, { targetType: 'user', targetId: member.uid }),
      'remove',
    );

    await waitForDocument(`profiles/${member.uid}`, { displayName: 'Member', avatarUrl: null });
  });
});

describe('reported files', () => {
  async function getIsDeleted(image) {
    await waitForTriggers();
    return getDeletedFileUrls().includes(image.url);
  }

  let image;
  let author;
  let post;
  let report;

  beforeEach(async () => {
    image = buildImage();
    ({ author, post, report } = await createReportedPost({ images: [image] }));
  });

  test('are deleted with a removal', async () => {
    await applyAction(moderator, report.id, 'remove');

    expect(await getIsDeleted(image)).toBe(true);
  });

  test('stay with a post whose report is dismissed', async () => {
    await applyAction(moderator, report.id, 'dismiss');

    expect(await getIsDeleted(image)).toBe(false);
  });

  test("outlive their author's deletion of the post until the report is settled", async () => {
    await author.callFunction('deletePost', { postId: post.id });
    expect(await getIsDeleted(image)).toBe(false);

    await applyAction(moderator, report.id, 'dismiss');
    expect(await getIsDeleted(image)).toBe(true);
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

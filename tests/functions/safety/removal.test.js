import { createAlert } from '../../support/server/alerts.js';
import { createGroup, getConversation, getMessages, sendMessage } from '../../support/server/chat.js';
import { createComment, getCommentPath } from '../../support/server/comments.js';
import {
  buildImage,
  createId,
  createMember,
  createPost,
  findDocuments,
  getDeletedFileUrls,
  getDocument,
  waitForDocument,
  waitForTriggers,
} from '../../support/index.js';
import { applyAction, createReportedPost, sendReport } from '../../support/server/safety.js';

let moderator;

beforeAll(async () => {
  moderator = await createMember({ role: 'moderator' });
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
  async function isFileDeleted(image) {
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

    expect(await isFileDeleted(image)).toBe(true);
  });

  test('stay with a post whose report is dismissed', async () => {
    await applyAction(moderator, report.id, 'dismiss');

    expect(await isFileDeleted(image)).toBe(false);
  });

  test("outlive their author's deletion of the post until the report is settled", async () => {
    await author.callFunction('deletePost', { postId: post.id });
    expect(await isFileDeleted(image)).toBe(false);

    await applyAction(moderator, report.id, 'dismiss');
    expect(await isFileDeleted(image)).toBe(true);
  });
});

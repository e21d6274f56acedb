import { REPORT_NOTE_MAX_LENGTH } from '../../../functions/shared/limits.js';
import { createAlert } from '../../support/server/alerts.js';
import { blockMember, buildVoiceContent, createGroup, sendMessage } from '../../support/server/chat.js';
import { createComment } from '../../support/server/comments.js';
import {
  buildImage,
  createMember,
  createPost,
  createSpace,
  expectRefusal,
  findDocuments,
  getDocument,
  waitForDocument,
} from '../../support/index.js';
import { applyAction, findReports, reportPost, sendReport } from '../../support/server/safety.js';

let reporter;
let author;
let post;

beforeEach(async () => {
  [reporter, author] = await Promise.all([createMember(), createMember({ tier: 'pro' })]);
  post = await createPost({ authorId: author.uid });
});

async function createGatedPost() {
  return createPost({ authorId: author.uid, spaceId: (await createSpace({ proOnly: true })).id });
}

describe('what a report stores', () => {
  test('the reporter, the reason, the note and a copy of the post', async () => {
    const image = buildImage();
    const work = await createPost({ authorId: author.uid, images: [image] });

    const reportId = await reportPost(reporter, work, { reason: 'abuse', note: ' See the image ' });

    expect(await getDocument(`reports/${reportId}`)).toMatchObject({
      reporterId: reporter.uid,
      authorId: author.uid,
      targetType: 'post',
      targetId: work.id,
      reason: 'abuse',
      note: 'See the image',
      state: 'open',
      preview: { title: work.title, text: work.body, images: [image] },
      mediaUrls: [image.url, image.thumbUrl],
    });
  });

  test('a copy of a comment', async () => {
    const comment = await createComment(post, { authorId: author.uid });

    await sendReport(reporter, { targetType: 'comment', targetId: comment.id, postId: post.id });

    expect(await findReports(comment.id)).toMatchObject([{ preview: { text: comment.body } }]);
  });

  test('the audio of a voice note', async () => {
    const conversationId = await createGroup([reporter, author]);
    const content = buildVoiceContent();
    const messageId = await sendMessage(author, conversationId, content);

    await sendReport(reporter, { targetType: 'message', targetId: messageId, conversationId });

    expect(await findReports(messageId)).toMatchObject([
      { preview: { audioUrl: content.mediaUrl, durationSec: 42 }, mediaUrls: [content.mediaUrl] },
    ]);
  });

  test("a member's name and nothing private", async () => {
    await sendReport(reporter, { targetType: 'user', targetId: author.uid });

    const [report] = await findReports(author.uid);
    expect(report.preview).toEqual({
      title: author.displayName,
      text: '',
      images: [],
      audioUrl: null,
      durationSec: null,
    });
  });
});

test('a report hides its target from the reporter', async () => {
  await reportPost(reporter, post);

  expect(await findDocuments(`users/${reporter.uid}/hiddenTargets`)).toMatchObject([
    { id: `post_${post.id}` },
  ]);
});

test.each([
  ['post', () => post.id, 'refId'],
  ['comment', async () => (await createComment(post, { authorId: author.uid })).id, 'commentId'],
  ['user', () => author.uid, 'actorId'],
])(
  "reporting a %s marks the reporter's alert about it as read",
  async (targetType, createTargetId, field) => {
    const targetId = await createTargetId();
    const alert = await createAlert(reporter, { type: 'reply', [field]: targetId });

    await sendReport(reporter, { targetType, targetId, postId: post.id });

    await waitForDocument(`alerts/${alert.id}`, { read: true });
  },
);

test('a member can report someone whom they have just blocked', async () => {
  await blockMember(reporter, author);

  await reportPost(reporter, post);

  expect(await findReports(post.id)).toHaveLength(1);
});

describe('one open report per reporter and target', () => {
  test('a second report files nothing', async () => {
    await reportPost(reporter, post);
    await reportPost(reporter, post, { reason: 'abuse' });

    expect(await findReports(post.id)).toMatchObject([{ reason: 'spam' }]);
  });

  test('another member files their own', async () => {
    await reportPost(reporter, post);
    await reportPost(await createMember(), post);

    expect(await findReports(post.id)).toHaveLength(2);
  });

  test('a late retry does not reopen a settled report', async () => {
    const reportId = await reportPost(reporter, post);
    await applyAction(await createMember({ role: 'moderator' }), reportId, 'dismiss');

    await reportPost(reporter, post, { reportId });

    expect(await findReports(post.id)).toMatchObject([{ state: 'dismissed' }]);
  });

  test('a new report is possible once the first is settled', async () => {
    await applyAction(await createMember({ role: 'moderator' }), await reportPost(reporter, post), 'dismiss');

    const reportId = await reportPost(reporter, post);

    expect(await getDocument(`reports/${reportId}`)).toMatchObject({ state: 'open' });
  });
});

describe('a member cannot report', () => {
  test('a gated post that they cannot read', async () => {
    await expectRefusal(reportPost(reporter, await createGatedPost()), 'proRequired');
  });

  test('a comment on such a post', async () => {
    const comment = await createComment(await createGatedPost(), { authorId: author.uid });

    const input = { targetType: 'comment', targetId: comment.id, postId: comment.postId };
    await expectRefusal(sendReport(reporter, input), 'proRequired');
  });

  test('a gated comment by naming a public post', async () => {
    const comment = await createComment(await createGatedPost(), { authorId: author.uid });

    const input = { targetType: 'comment', targetId: comment.id, postId: post.id };
    await expectRefusal(sendReport(reporter, input), 'notFound');
  });

  test("a message in other members' conversation, even as a moderator", async () => {
    const conversationId = await createGroup([reporter, author]);
    const targetId = await sendMessage(author, conversationId, 'Private');
    const moderator = await createMember({ role: 'moderator' });

    const input = { targetType: 'message', targetId, conversationId };
    await expectRefusal(sendReport(moderator, input), 'notInConversation');
  });

  test('their own post', async () => {
    await expectRefusal(reportPost(author, post), 'forbidden');
  });

  test('a post that is already gone', async () => {
    await author.callFunction('deletePost', { postId: post.id });

    await expectRefusal(reportPost(reporter, post), 'notFound');
  });
});

test.each([
  ['an unknown reason', { reason: 'boring' }],
  ['an unknown target type', { targetType: 'lesson' }],
  ['a note that is too long', { note: 'x'.repeat(REPORT_NOTE_MAX_LENGTH + 1) }],
  ['a path in place of an id', { targetId: 'post/comments/comment' }],
  ['a comment without its post', { targetType: 'comment' }],
])('%s is refused', async (_description, input) => {
  await expectRefusal(reportPost(reporter, post, input), 'invalidInput');
});

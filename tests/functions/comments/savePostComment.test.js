import { VERSION_PIN_MAX_COUNT } from '../../../functions/shared/comments.js';
import { COMMENT_MAX_LENGTH } from '../../../functions/shared/limits.js';
import { blockMember } from '../../support/server/chat.js';
import {
  buildPin,
  createComment,
  findPostAlerts,
  getCommentPath,
  replacePostImage,
  saveComment,
} from '../../support/server/comments.js';
import {
  buildImage,
  createId,
  createMember,
  createPost,
  createSpace,
  expectRefusal,
  getDocument,
} from '../../support/index.js';

let author;
let critic;
let post;

beforeAll(async () => {
  [author, critic] = await Promise.all([createMember(), createMember()]);
});

beforeEach(async () => {
  post = await createPost({ authorId: author.uid, images: [buildImage()] });
});

async function countCritiques(member) {
  return (await getDocument(`users/${member.uid}`)).counters?.critiques ?? 0;
}

test('a free member critiques a post in a public space', async () => {
  const comment = await saveComment(critic, post, { body: ' Raise the date. ' });

  expect(await getDocument(getCommentPath(comment))).toMatchObject({
    authorId: critic.uid,
    kind: 'critique',
    body: 'Raise the date.',
    status: 'visible',
    version: 1,
  });
});

test('a repeated call keeps the first comment and counts one critique', async () => {
  const member = await createMember();
  const comment = await saveComment(member, post);

  const repeatedComment = await saveComment(member, post, { commentId: comment.id });

  expect(repeatedComment).toEqual(comment);
  expect(await countCritiques(member)).toBe(1);
});

test("an author's critique of their own work does not count toward a badge", async () => {
  await saveComment(author, post);

  expect(await countCritiques(author)).toBe(0);
});

test('the caller cannot set the helpful or mentor marks', async () => {
  const comment = await saveComment(critic, post, { isHelpful: true, isByMentor: true });

  expect(comment).toMatchObject({ isHelpful: false, isByMentor: false });
});

test("a mentor's comment is marked as one", async () => {
  const mentor = await createMember({ role: 'mentor' });

  expect(await saveComment(mentor, post)).toMatchObject({ isByMentor: true });
});

describe('refusals', () => {
  test.each([
    ['a blank body', { body: ' \u200F\n' }],
    ['a body over the limit', { body: 'a'.repeat(COMMENT_MAX_LENGTH + 1) }],
    ['a version that does not exist', { version: 2 }],
    ['a pin outside the image', { pin: { imageIndex: 0, x: 1.2, y: 0, imageUrl: 'file:///a.jpg' } }],
  ])('%s is invalid', async (_, fields) => {
    await expectRefusal(saveComment(critic, post, fields), 'invalidInput');
  });

  test("another member's comment id cannot be reused", async () => {
    const comment = await createComment(post, { authorId: author.uid });

    await expectRefusal(saveComment(critic, post, { commentId: comment.id }), 'forbidden');
  });

  test('a free member cannot comment in a Pro space', async () => {
    const space = await createSpace({ proOnly: true });
    const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id });

    await expectRefusal(saveComment(critic, gatedPost), 'proRequired');
  });

  test('a removed post takes no comment', async () => {
    const removedPost = await createPost({ authorId: author.uid, status: 'removed' });

    await expectRefusal(saveComment(critic, removedPost), 'postUnavailable');
  });

  test("a member whom the post's author blocked cannot comment", async () => {
    const blockedMember = await createMember();
    await blockMember(author, blockedMember);

    await expectRefusal(saveComment(blockedMember, post), 'blocked');
  });

  test('a member cannot reply across a block', async () => {
    const blocker = await createMember();
    const parent = await createComment(post, { authorId: blocker.uid });
    await blockMember(blocker, critic);

    await expectRefusal(saveComment(critic, post, { parentId: parent.id }), 'blocked');
  });

  test('a reply needs a parent on the same post', async () => {
    await expectRefusal(saveComment(critic, post, { parentId: createId('comment') }), 'notFound');
  });
});

describe('threads', () => {
  test('an answer to a reply joins the same thread', async () => {
    const parent = await createComment(post);
    const reply = await createComment(post, { parentId: parent.id, kind: 'reply' });

    expect(await saveComment(critic, post, { parentId: reply.id })).toMatchObject({ parentId: parent.id });
  });

  test('a comment inside a thread is a reply without a pin', async () => {
    const parent = await createComment(post);

    const reply = await saveComment(critic, post, { parentId: parent.id, pin: buildPin(post) });

    expect(reply).toMatchObject({ kind: 'reply', pin: null });
  });

  test("a reply stays on its parent's version", async () => {
    const parent = await createComment(post);
    await author.callFunction('addPostVersion', { postId: post.id, images: [buildImage()], note: '' });

    expect(await saveComment(critic, post, { parentId: parent.id, version: 2 })).toMatchObject({
      version: 1,
    });
  });
});

describe('pins', () => {
  test('pins keep their point and are numbered in order', async () => {
    await saveComment(critic, post, { pin: buildPin(post) });

    const comment = await saveComment(critic, post, { pin: buildPin(post, { x: 0, y: 1 }) });

    expect(comment.pin).toEqual({ imageIndex: 0, x: 0, y: 1, number: 2 });
  });

  test('a pin queued before a revision is stored on the version that it was placed on', async () => {
    await author.callFunction('addPostVersion', { postId: post.id, images: [buildImage()], note: '' });

    const comment = await saveComment(critic, post, { version: 1, pin: buildPin(post) });

    expect(comment).toMatchObject({ version: 1, pin: { number: 1 } });
  });

  test('a pin whose image was replaced is refused', async () => {
    await replacePostImage(post);

    await expectRefusal(saveComment(critic, post, { pin: buildPin(post) }), 'pinImageReplaced');
  });

  test("a pin beyond the version's limit is refused", async () => {
    await createComment(post, { pin: { imageIndex: 0, x: 0, y: 0, number: VERSION_PIN_MAX_COUNT } });

    await expectRefusal(saveComment(critic, post, { pin: buildPin(post) }), 'pinLimitReached');
  });
});

describe('alerts', () => {
  test("a critique alerts the post's author", async () => {
    const comment = await saveComment(critic, post);

    expect(await findPostAlerts(post, author)).toMatchObject([
      { type: 'reply', variant: 'critique', actorId: critic.uid, commentId: comment.id, title: post.title },
    ]);
  });

  test('a reply alerts the answered member and never its own writer', async () => {
    const parent = await createComment(post, { authorId: critic.uid });

    await saveComment(author, post, { parentId: parent.id });

    expect(await findPostAlerts(post, critic)).toMatchObject([{ variant: 'reply', actorId: author.uid }]);
    expect(await findPostAlerts(post, author)).toEqual([]);
  });

  test('an alert about a gated post carries no thumbnail', async () => {
    const [space, proMember] = await Promise.all([
      createSpace({ proOnly: true }),
      createMember({ tier: 'pro' }),
    ]);
    const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id, images: [buildImage()] });

    await saveComment(proMember, gatedPost);

    expect(await findPostAlerts(gatedPost, author)).toMatchObject([{ thumbUrl: null }]);
  });
});

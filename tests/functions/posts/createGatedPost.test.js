import { POSTING_RATE_LIMIT } from '../../../functions/posts/postingRate.js';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import {
  buildImage,
  createId,
  createMember,
  createPost,
  createSpace,
  expectRefusal,
  getDocument,
  waitForDocument,
  waitForTriggers,
  waitUntil,
} from '../../support/index.js';

let proSpace;

beforeAll(async () => {
  proSpace = await createSpace({ proOnly: true });
});

function buildInput(fields) {
  return {
    postId: createId('post'),
    spaceId: proSpace.id,
    kind: 'work',
    title: 'Hail Roasters identity',
    body: 'Three bags, one colour per roast.',
    images: [],
    lang: 'en',
    feedbackTopics: ['colour'],
    ...fields,
  };
}

test('a Pro member creates a post in a Pro space', async () => {
  const member = await createMember({ tier: 'pro' });
  const image = buildImage();
  const input = buildInput({ images: [image] });

  await member.callFunction('createGatedPost', input);

  expect(await getDocument(`posts/${input.postId}`)).toMatchObject({
    authorId: member.uid,
    title: input.title,
    imageUrls: [image.url],
    feedbackTopics: ['colour'],
    likeCount: 0,
    version: 1,
    status: 'visible',
  });
});

test.each([
  ['free', {}],
  ['lapsed', { tier: 'pro', proUntil: Date.now() - DAY_MS }],
])('a %s member cannot post in a Pro space', async (_, fields) => {
  const member = await createMember(fields);

  await expectRefusal(member.callFunction('createGatedPost', buildInput()), 'proRequired');
});

test('repeating the call does not restore a deleted post', async () => {
  const member = await createMember({ tier: 'pro' });
  const input = buildInput();
  await member.callFunction('createGatedPost', input);
  await member.callFunction('deletePost', { postId: input.postId });

  await member.callFunction('createGatedPost', input);

  expect(await getDocument(`posts/${input.postId}`)).toMatchObject({ status: 'deleted', title: '' });
});

test("the id of another member's post is refused", async () => {
  const member = await createMember({ tier: 'pro' });
  const post = await createPost({ authorId: createId('author') });

  await expectRefusal(member.callFunction('createGatedPost', buildInput({ postId: post.id })), 'forbidden');
});

describe('input', () => {
  let member;

  beforeAll(async () => {
    member = await createMember({ tier: 'pro' });
  });

  test.each([
    ['a title of spaces and invisible marks', { title: ' \u200F\u200B ' }, 'invalidInput'],
    ['a title of 121 characters', { title: 'a'.repeat(121) }, 'invalidInput'],
    ['a body of 5,001 characters', { body: 'a'.repeat(5001) }, 'invalidInput'],
    ['a seventh image', { images: Array.from({ length: 7 }, () => buildImage()) }, 'invalidInput'],
    ['an unknown feedback topic', { feedbackTopics: ['price'] }, 'invalidInput'],
    [
      "an image outside the member's prefix",
      { images: [buildImage({ url: 'other/a.jpg' })] },
      'foreignMedia',
    ],
    ['a space that does not exist', { spaceId: createId('space') }, 'notFound'],
  ])('%s is refused', async (_, fields, reason) => {
    await expectRefusal(member.callFunction('createGatedPost', buildInput(fields)), reason);
  });
});

test("a new post counts toward its author's badges", async () => {
  const member = await createMember();

  await createPost({ authorId: member.uid });

  await waitForDocument(`users/${member.uid}`, { counters: { posts: 1 } });
});

describe('rate limit', () => {
  test('reaching the limit blocks posting until the oldest counted post leaves the window', async () => {
    const member = await createMember({ tier: 'pro' });
    const createdAt = new Date(Date.now() - HOUR_MS / 2);
    const post = { authorId: member.uid, spaceId: proSpace.id, createdAt };

    await Promise.all(Array.from({ length: POSTING_RATE_LIMIT.maxCount }, () => createPost(post)));

    await waitUntil(async () => {
      const user = await getDocument(`users/${member.uid}`);
      expect(user.postingBlockedUntil.toMillis()).toBe(createdAt.getTime() + POSTING_RATE_LIMIT.windowMs);
    });
  });

  test('a member below the limit is not blocked', async () => {
    const member = await createMember();

    await createPost({ authorId: member.uid });
    await waitForTriggers();

    expect(await getDocument(`users/${member.uid}`)).not.toHaveProperty('postingBlockedUntil');
  });

  test('a member with a future postingBlockedUntil is refused', async () => {
    const member = await createMember({ tier: 'pro', postingBlockedUntil: new Date(Date.now() + HOUR_MS) });

    await expectRefusal(member.callFunction('createGatedPost', buildInput()), 'rateLimited');
  });
});

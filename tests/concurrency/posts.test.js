import { countLike } from '../../functions/posts/countLike.js';
import { POSTING_RATE_LIMIT } from '../../functions/posts/postingRate.js';
import { recordNewPost } from '../../functions/posts/recordNewPost.js';
import {
  createId,
  createMember,
  createPost,
  createSpace,
  findDocuments,
  getDocument,
  waitForDocument,
  waitUntil,
} from '../support/index.js';
import { createLike } from '../support/server/posts.js';

const LIKE_COUNT = 200;
// Each like runs several triggers, and the emulator runs only a few at a time.
const ALL_LIKES_TIMEOUT_MS = 110_000;

let author;

beforeEach(async () => {
  author = await createMember();
});

test('a like event delivered again changes neither the count nor the alert', async () => {
  const post = await createPost({ authorId: author.uid });
  const like = await createLike(createId('member'), post.id);
  const alert = await waitForDocument(`alerts/like_${post.id}`);
  const event = { params: { likeId: like.id }, before: null, after: like };

  await Promise.all([countLike.handler(event), countLike.handler(event)]);

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ likeCount: 1 });
  expect(await getDocument(`alerts/${alert.id}`)).toEqual(alert);
});

test('an unlike event that arrives after a newer like leaves that like counted', async () => {
  const post = await createPost({ authorId: author.uid });
  const like = await createLike(createId('member'), post.id);
  await waitForDocument(`countedLikes/${like.id}`);

  await countLike.handler({ params: { likeId: like.id }, before: like, after: null });

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ likeCount: 1 });
});

test('a new-post event delivered again counts the post once', async () => {
  const post = await createPost({ authorId: author.uid });
  await waitForDocument(`users/${author.uid}`, { counters: { posts: 1 } });

  await Promise.all([recordNewPost.handler({ after: post }), recordNewPost.handler({ after: post })]);

  expect(await getDocument(`users/${author.uid}`)).toMatchObject({ counters: { posts: 1 } });
});

test('parallel createGatedPost calls stop at the rate limit', async () => {
  const space = await createSpace();
  const postFields = {
    spaceId: space.id,
    kind: 'work',
    title: 'Title',
    body: 'Body',
    lang: 'en',
    images: [],
    feedbackTopics: [],
  };
  await Promise.all(
    Array.from({ length: POSTING_RATE_LIMIT.maxCount - 1 }, () =>
      createPost({ ...postFields, authorId: author.uid }),
    ),
  );

  await Promise.allSettled(
    [1, 2, 3].map(() => author.callFunction('createGatedPost', { ...postFields, postId: createId('post') })),
  );

  expect(await findDocuments('posts', { authorId: author.uid })).toHaveLength(POSTING_RATE_LIMIT.maxCount);
});

test('200 concurrent likes count 200', async () => {
  const post = await createPost({ authorId: author.uid });

  await Promise.all(Array.from({ length: LIKE_COUNT }, () => createLike(createId('member'), post.id)));

  await waitUntil(
    async () => (await findDocuments('countedLikes', { postId: post.id })).length === LIKE_COUNT,
    { timeoutMs: ALL_LIKES_TIMEOUT_MS },
  );
  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ likeCount: LIKE_COUNT });
});

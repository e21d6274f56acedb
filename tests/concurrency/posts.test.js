import { createId, createMember, createPost, findDocuments, getDocument, waitUntil } from '../support/index.js';
import { createLike } from '../support/posts.js';

const LIKE_COUNT = 200;

test('200 concurrent likes count 200', async () => {
  const author = await createMember();
  const post = await createPost({ authorId: author.uid });

  await Promise.all(Array.from({ length: LIKE_COUNT }, () => createLike(createId('member'), post.id)));

  await waitUntil(async () => (await findDocuments('countedLikes', { postId: post.id })).length === LIKE_COUNT);
  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ likeCount: LIKE_COUNT });
});

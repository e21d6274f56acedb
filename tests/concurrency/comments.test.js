import { buildPin, saveComment } from '../support/server/comments.js';
import {
  buildImage,
  createId,
  createMember,
  createPost,
  findDocuments,
  waitForDocument,
} from '../support/index.js';

let post;

beforeEach(async () => {
  post = await createPost({ authorId: createId('author'), images: [buildImage()] });
});

test('critiques pinned at the same time get distinct numbers and are all counted', async () => {
  const critics = await Promise.all([createMember(), createMember(), createMember()]);

  const comments = await Promise.all(
    critics.map((critic) => saveComment(critic, post, { pin: buildPin(post) })),
  );

  expect(comments.map(({ pin }) => pin.number).sort()).toEqual([1, 2, 3]);
  await waitForDocument(`posts/${post.id}`, { commentCount: 3, critiqueCount: 3 });
});

test('a comment sent twice at the same time is stored once', async () => {
  const critic = await createMember();
  const commentId = createId('comment');

  await Promise.all([saveComment(critic, post, { commentId }), saveComment(critic, post, { commentId })]);

  expect(await findDocuments(`posts/${post.id}/comments`)).toHaveLength(1);
});

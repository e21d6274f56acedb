import { countComment } from '../../../functions/comments/countComment.js';
import { createComment, getCommentPath } from '../../support/server/comments.js';
import {
  adminFirestore,
  createId,
  createPost,
  getDocument,
  waitForDocument,
  waitForTriggers,
} from '../../support/index.js';

const NO_COUNTS = { commentCount: 0, critiqueCount: 0, mentorCritiqueCount: 0 };

function waitForCounts(post, counts) {
  return waitForDocument(`posts/${post.id}`, { ...NO_COUNTS, ...counts });
}

async function createCountedCritique() {
  const post = await createPost({ authorId: createId('author') });
  const comment = await createComment(post, { authorId: createId('mentor'), isByMentor: true });
  const counts = { commentCount: 1, critiqueCount: 1, mentorCritiqueCount: 1 };
  await waitForCounts(post, counts);
  return { post, comment, counts, reference: adminFirestore.doc(getCommentPath(comment)) };
}

test.each([
  ['a critique', 'work', {}, { critiqueCount: 1 }],
  ['a reply', 'work', { kind: 'reply' }, {}],
  ["the author's own critique", 'work', { isByAuthor: true }, {}],
  ["a mentor's critique", 'work', { isByMentor: true }, { critiqueCount: 1, mentorCritiqueCount: 1 }],
  ["a mentor's reply to a work", 'work', { kind: 'reply', isByMentor: true }, {}],
  [
    "a mentor's answer to a question",
    'question',
    { kind: 'reply', isByMentor: true },
    { mentorCritiqueCount: 1 },
  ],
])('%s raises only its own counters', async (_, kind, fields, expectedCounts) => {
  const post = await createPost({ authorId: createId('author'), kind });

  await createComment(post, fields);

  await waitForCounts(post, { commentCount: 1, ...expectedCounts });
});

test.each(['removed', 'deleted'])('a %s comment leaves every counter', async (status) => {
  const { post, reference } = await createCountedCritique();

  await reference.update({ status, body: '', pin: null });

  await waitForCounts(post, NO_COUNTS);
});

test('a comment deleted in the console leaves every counter', async () => {
  const { post, reference } = await createCountedCritique();

  await reference.delete();

  await waitForCounts(post, NO_COUNTS);
});

test("a former member's comment stays counted", async () => {
  const { post, reference, counts } = await createCountedCritique();

  await reference.update({ authorId: null });
  await waitForTriggers();

  expect(await getDocument(`posts/${post.id}`)).toMatchObject(counts);
});

test.each([
  ['a repeated create event', (comment) => ({ before: null, after: comment })],
  ['a late delete event', (comment) => ({ before: comment, after: null })],
])('%s changes no counter', async (_, buildChange) => {
  const { post, comment, counts } = await createCountedCritique();

  await countComment.handler({ params: { postId: post.id, commentId: comment.id }, ...buildChange(comment) });

  expect(await getDocument(`posts/${post.id}`)).toMatchObject(counts);
});

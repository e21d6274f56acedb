import { screen } from '@testing-library/react-native';

import {
  adminFirestore,
  buildImage,
  createId,
  createMember,
  createPost,
  createSpace,
  renderApp,
  waitForDocument,
} from '../../support/app';
import { createComment } from '../../support/server/comments';
import { openPost } from '../../support/screens/comments';

let author;
let reader;
let post;

beforeAll(async () => {
  [author, reader] = await Promise.all([createMember(), createMember()]);
});

beforeEach(async () => {
  post = await createPost({ authorId: author.uid, images: [buildImage()] });
});

test('a post reads offline with its comments after a restart', async () => {
  const comment = await createComment(post, { authorId: author.uid });
  const app = await openPost(reader, post);
  await screen.findByText(comment.body);

  await app.goOffline();
  await app.restartApp();
  app.navigateTo('PostDetail', { postId: post.id });

  expect(await screen.findByText(comment.body)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: post.title })).toBeOnTheScreen();
  expect(screen.getByText(app.t('states.offlineBanner'))).toBeOnTheScreen();
});

test('a free member sees the title of a gated post, an upgrade button and no body', async () => {
  const space = await createSpace({ proOnly: true });
  const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id });
  await waitForDocument(`postPreviews/${gatedPost.id}`);

  const app = await renderApp({ member: reader, route: ['PostDetail', { postId: gatedPost.id }] });

  expect(await screen.findByText(app.t('comments.post.lockedMessage'))).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: gatedPost.title })).toBeOnTheScreen();
  expect(screen.queryByText(gatedPost.body)).toBeNull();
});

test('an author without Pro reads their gated post and cannot comment', async () => {
  const space = await createSpace({ proOnly: true });
  const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id });

  const app = await renderApp({ member: author, route: ['PostDetail', { postId: gatedPost.id }] });

  expect(await screen.findByRole('button', { name: app.t('comments.upgradeToComment') })).toBeOnTheScreen();
  expect(screen.getByText(gatedPost.body)).toBeOnTheScreen();
});

test.each(['removed', 'deleted'])('a post that is %s while open says so', async (status) => {
  const app = await openPost(reader, post);

  await adminFirestore.doc(`posts/${post.id}`).update({ status, title: '', body: '' });

  expect(await screen.findByText(app.t(`comments.post.unavailable.${status}`))).toBeOnTheScreen();
});

test('an unknown post says that it is not available', async () => {
  const app = await renderApp({ member: reader, route: ['PostDetail', { postId: createId('post') }] });

  expect(await screen.findByText(app.t('comments.post.unavailable.missing'))).toBeOnTheScreen();
});

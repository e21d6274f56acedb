import { fireEvent, screen } from '@testing-library/react-native';

import {
  createMember,
  findDocuments,
  getDocument,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../../support/app';
import { createListedPost, createSave } from '../../support/server/posts';
import { findCard, openSavedPosts, renderSpace } from '../../support/screens/posts';

let author;

beforeAll(async () => {
  author = await createMember();
});

function createAuthoredPost(fields) {
  return createListedPost({ authorId: author.uid, ...fields });
}

describe('a like made offline', () => {
  async function likeOfflineAndRestart(post) {
    const app = await renderSpace(post.spaceId);
    await findCard(post);
    await app.goOffline();
    await pressControl(app.t('posts.actions.like'));
    await app.restartApp();
    return app;
  }

  test('shows after a restart', async () => {
    const post = await createAuthoredPost({ likeCount: 4 });
    const app = await likeOfflineAndRestart(post);

    app.navigateTo('Space', { spaceId: post.spaceId });

    expect((await findCard(post)).getByRole('button', { name: 'Like', selected: true })).toHaveTextContent(
      /5$/,
    );
  });

  test('is sent on reconnecting', async () => {
    const post = await createAuthoredPost({ likeCount: 4 });
    const app = await likeOfflineAndRestart(post);

    await app.goOnline();

    await waitForDocument(`posts/${post.id}`, { likeCount: 5 });
  });
});

test('pressing Like again removes the like', async () => {
  const [post, member] = await Promise.all([createAuthoredPost(), createMember()]);
  const { t } = await renderSpace(post.spaceId, member);
  await findCard(post);
  await pressControl(t('posts.actions.like'));
  await waitForDocument(`posts/${post.id}`, { likeCount: 1 });

  await pressControl(t('posts.actions.like'));

  await waitForDocument(`posts/${post.id}`, { likeCount: 0 });
});

test('a like that the server refuses rolls back', async () => {
  const post = await createAuthoredPost();
  const { t } = await renderSpace(post.spaceId);
  const card = await findCard(post);
  await author.callFunction('deletePost', { postId: post.id });

  await pressControl(t('posts.actions.like'));

  expect(await card.findByRole('button', { name: 'Like', selected: false })).toHaveTextContent(/0$/);
});

test('a save made offline survives a restart and is stored exactly once', async () => {
  const [post, member] = await Promise.all([createAuthoredPost(), createMember()]);
  const app = await renderSpace(post.spaceId, member);
  await findCard(post);
  await app.goOffline();

  await pressControl(app.t('posts.actions.save'));
  await app.restartApp();
  await app.goOnline();

  await waitForDocument(`saves/${member.uid}_${post.id}`);
  expect(await findDocuments('saves', { userId: member.uid })).toHaveLength(1);
});

test.each(['free', 'pro'])("a %s member's saved post opens offline after a restart", async (tier) => {
  const [post, member] = await Promise.all([createAuthoredPost(), createMember({ tier })]);
  await createSave(member.uid, post.id);
  const app = await renderApp({ member });
  await openSavedPosts(app);
  await screen.findByLabelText(post.title);

  await app.goOffline();
  await app.restartApp();
  await openSavedPosts(app);
  await pressControl(post.title);

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('removing a post from Saved empties the grid', async () => {
  const [post, member] = await Promise.all([createAuthoredPost(), createMember()]);
  await createSave(member.uid, post.id);
  const app = await renderApp({ member });
  await openSavedPosts(app);

  fireEvent(await screen.findByLabelText(post.title), 'longPress');
  await pressText(app.t('posts.actions.unsave'));

  expect(await screen.findByText(app.t('posts.grid.savedEmptyTitle'))).toBeOnTheScreen();
  await waitUntil(async () => (await getDocument(`saves/${member.uid}_${post.id}`)) === null);
});

test('a saved post that moderators removed says so', async () => {
  const [post, member] = await Promise.all([
    createAuthoredPost({ status: 'removed', title: '' }),
    createMember(),
  ]);
  await createSave(member.uid, post.id);
  const app = await renderApp({ member });

  await openSavedPosts(app);

  expect(await screen.findByText('Removed by moderators')).toBeOnTheScreen();
});

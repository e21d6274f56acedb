import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  adminFirestore,
  createId,
  createMember,
  createPost,
  createSpace,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../../support/app';
import { createFollow, createListedPost, createPreviews } from '../../support/server/posts';
import { findCard, getCardIds, renderSpace } from '../../support/screens/posts';

let author;
let space;

beforeAll(async () => {
  author = await createMember({ xp: 400 });
});

beforeEach(async () => {
  space = await createSpace();
});

function createSpacePost(fields) {
  return createListedPost({ authorId: author.uid, spaceId: space.id, ...fields });
}

// Each tier reads its own collection, and so runs its own queries.
const TIERS = ['free', 'pro'];

test.each(TIERS)('Following shows a %s member the followed spaces only', async (tier) => {
  const [post, member] = await Promise.all([createSpacePost(), createMember({ tier })]);
  await Promise.all([createFollow(member.uid, space.id), createListedPost({ authorId: author.uid })]);
  const { t } = await renderApp({ member });

  await pressControl(t('posts.feeds.following'));

  await waitFor(() => expect(getCardIds()).toEqual([post.id]));
});

test('following a space stores the follow and fills the Following feed', async () => {
  const [post, member] = await Promise.all([createSpacePost(), createMember()]);
  const app = await renderSpace(space.id, member);
  fireEvent.press(await screen.findByRole('button', { name: app.t('posts.space.follow'), disabled: false }));
  await waitForDocument(`follows/${member.uid}_${space.id}`);

  app.goBack();
  await pressControl(app.t('posts.feeds.following'));

  await waitFor(() => expect(getCardIds()).toEqual([post.id]));
});

test.each(TIERS)('Needs critique shows a %s member uncritiqued work, oldest first', async (tier) => {
  // Decades ago, and earlier with each run, so that these posts are on the first page.
  const startMs = 2e12 - Date.now();
  const posts = await Promise.all(
    [{}, { kind: 'question' }, { critiqueCount: 1 }, {}].map((fields, index) =>
      createSpacePost({ ...fields, createdAt: new Date(startMs + index) }),
    ),
  );
  const { t } = await renderApp({ member: await createMember({ tier }) });

  await pressControl(t('posts.feeds.needsCritique'));

  const postIds = posts.map((post) => post.id);
  await waitFor(() =>
    expect(getCardIds().filter((id) => postIds.includes(id))).toEqual([postIds[0], postIds[3]]),
  );
});

test('pulling to refresh loads the current counts', async () => {
  const post = await createSpacePost();
  await renderSpace(space.id, await createMember({ tier: 'pro' }));
  const card = await findCard(post);
  await adminFirestore.doc(`posts/${post.id}`).update({ likeCount: 77 });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await card.findByText('77')).toBeOnTheScreen();
});

test("another member's new post loads only when the New posts pill is pressed", async () => {
  const olderPost = await createSpacePost();
  const { t } = await renderSpace(space.id);
  await findCard(olderPost);

  const newPost = await createSpacePost();
  await screen.findByText(t('posts.feed.newPosts'));
  expect(getCardIds()).toEqual([olderPost.id]);
  await pressText(t('posts.feed.newPosts'));

  await findCard(newPost);
});

test('a post by a blocked member does not suppress the pill for a later post', async () => {
  const blockedId = createId('member');
  const [olderPost, member] = await Promise.all([
    createSpacePost(),
    createMember({ hiddenUserIds: [blockedId] }),
  ]);
  const { t } = await renderSpace(space.id, member);
  await findCard(olderPost);
  await createSpacePost({ authorId: blockedId });

  await createSpacePost();

  expect(await screen.findByText(t('posts.feed.newPosts'))).toBeOnTheScreen();
});

test('ten cached posts and a banner show after a restart offline, and the cache is unchanged', async () => {
  const previews = await createPreviews({ space, count: 10, authorIds: [author.uid] });
  const app = await renderSpace(space.id);
  await findCard(previews[0]);
  const { storage } = app.services;
  const cacheKey = (await storage.getAllKeys()).find((key) => key.includes(`"spaceIds":["${space.id}"]`));
  const cachedFeed = await storage.getItem(cacheKey);

  await app.goOffline();
  await app.restartApp();
  app.navigateTo('Space', { spaceId: space.id });

  expect(await screen.findByText(app.t('states.offlineBanner'))).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByText(author.displayName).length).toBe(10));
  expect(await storage.getItem(cacheKey)).toBe(cachedFeed);
});

test('an opened post reads offline after a restart', async () => {
  const post = await createSpacePost();
  const app = await renderApp({ member: await createMember(), route: ['PostDetail', { postId: post.id }] });
  await screen.findByText(post.body);
  await waitUntil(async () =>
    (await app.services.storage.getAllKeys()).some((key) => key.includes(`["post","${post.id}"]`)),
  );

  await app.goOffline();
  await app.restartApp();
  app.navigateTo('PostDetail', { postId: post.id });

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test.each(TIERS)("a %s member sees another member's posts on their profile", async (tier) => {
  const otherMember = await createMember();
  const post = await createSpacePost({ authorId: otherMember.uid, title: createId('Title ') });
  await createPost({ authorId: otherMember.uid, spaceId: space.id, status: 'deleted', title: 'Deleted' });

  await renderApp({ member: await createMember({ tier }), route: ['Member', { userId: otherMember.uid }] });

  expect(await screen.findByLabelText(post.title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Deleted')).toBeNull();
});

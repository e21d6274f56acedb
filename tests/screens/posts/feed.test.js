import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, Share } from 'react-native';

import { DAY_MS } from '../../../functions/shared/time';
import {
  adminFirestore,
  buildImage,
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
import { createFollow, createListedPost, createPreviews } from '../../support/posts';
import { findCard, getCardIds, pressMenuAction } from '../../support/postsScreen';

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

async function renderSpace(member) {
  return renderApp({ member: member ?? (await createMember()), route: ['Space', { spaceId: space.id }] });
}

// Each tier reads its own collection, and so runs its own queries.
const TIERS = ['free', 'pro'];

describe('cards', () => {
  test('a card shows its author, level, language, thumbnail and counts', async () => {
    const post = await createSpacePost({
      images: [buildImage()],
      lang: 'ar',
      likeCount: 24,
      commentCount: 6,
    });
    await renderSpace();

    const card = await findCard(post);

    for (const text of [post.title, author.displayName, 'Level 3', 'AR', '24', '6']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
    expect(card.getByTestId('thumbnail')).toBeOnTheScreen();
  });

  test('a card shows that a mentor has answered, and its version', async () => {
    const post = await createSpacePost({ images: [buildImage()], mentorCritiqueCount: 1, version: 2 });
    await renderSpace();

    const card = await findCard(post);

    expect(card.getByText('Mentor critique')).toBeOnTheScreen();
    expect(card.getByText('Version 2')).toBeOnTheScreen();
  });

  test('a 1440 × 9000 page design is cropped to a card no taller than 4:5', async () => {
    const post = await createSpacePost({ images: [buildImage({ width: 1440, height: 9000 })] });
    await renderSpace();

    expect((await findCard(post)).getByTestId('mosaic')).toHaveStyle({ aspectRatio: 4 / 5 });
  });

  test('markup and placeholders in a title show as typed', async () => {
    await createSpacePost({ title: '<b>x</b> {{count}}' });
    await renderSpace();

    expect(await screen.findByText('<b>x</b> {{count}}')).toBeOnTheScreen();
  });

  test('an Arabic title is right to left in the English interface', async () => {
    await createSpacePost({ title: 'Figma أداة ممتازة للتصميم' });
    await renderSpace();

    expect(await screen.findByText('Figma أداة ممتازة للتصميم')).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('comment counts take all six Arabic plural forms', async () => {
    await Promise.all([0, 1, 2, 3, 11, 100].map((commentCount) => createSpacePost({ commentCount })));
    await renderSpace(await createMember({ locale: 'ar' }));

    for (const label of ['لا تعليقات', 'تعليق واحد', 'تعليقان', '3 تعليقات', '11 تعليقًا', '100 تعليق']) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('Share offers the link of the post', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    const post = await createSpacePost();
    const app = await renderSpace();

    await pressMenuAction(app, post, app.t('common.share'));

    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(post.id) });
  });
});

describe('a Pro space', () => {
  beforeEach(async () => {
    space = await createSpace({ proOnly: true });
  });

  test('its posts are locked for a free member, and open the paywall', async () => {
    const post = await createSpacePost({ images: [buildImage()] });
    const app = await renderSpace();
    const card = await findCard(post);
    expect(card.queryByTestId('thumbnail')).toBeNull();

    fireEvent.press(card.getByText(app.t('posts.card.locked')));

    expect(app.getCurrentRoute().name).toBe('Paywall');
  });

  test('its posts unlock when the member becomes Pro', async () => {
    const post = await createSpacePost();
    const member = await createMember();
    await renderSpace(member);
    await findCard(post);

    await adminFirestore
      .doc(`users/${member.uid}`)
      .update({ tier: 'pro', proUntil: new Date(Date.now() + DAY_MS) });

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  test('a lapsed member still opens their own post', async () => {
    const member = await createMember({ tier: 'pro', proUntil: Date.now() - DAY_MS });
    const post = await createSpacePost({ authorId: member.uid });
    await renderSpace(member);

    await pressText(post.title);

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });
});

describe('feeds', () => {
  test.each(TIERS)('Following shows a %s member the followed spaces only', async (tier) => {
    const [post, member] = await Promise.all([createSpacePost(), createMember({ tier })]);
    await Promise.all([createFollow(member.uid, space.id), createListedPost({ authorId: author.uid })]);
    const { t } = await renderApp({ member });

    await pressControl(t('posts.feeds.following'));

    await waitFor(() => expect(getCardIds()).toEqual([post.id]));
  });

  test('following a space stores the follow and fills the Following feed', async () => {
    const [post, member] = await Promise.all([createSpacePost(), createMember()]);
    const app = await renderSpace(member);
    fireEvent.press(
      await screen.findByRole('button', { name: app.t('posts.space.follow'), disabled: false }),
    );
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
    await renderSpace(await createMember({ tier: 'pro' }));
    const card = await findCard(post);
    await adminFirestore.doc(`posts/${post.id}`).update({ likeCount: 77 });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await card.findByText('77')).toBeOnTheScreen();
  });

  test("another member's new post waits behind the pill until it is pressed", async () => {
    const olderPost = await createSpacePost();
    const { t } = await renderSpace();
    await findCard(olderPost);

    const newPost = await createSpacePost();
    await screen.findByText(t('posts.feed.newPosts'));
    expect(getCardIds()).toEqual([olderPost.id]);
    await pressText(t('posts.feed.newPosts'));

    await findCard(newPost);
  });

  test('ten cached posts and a banner show after a restart offline, and the cache is unchanged', async () => {
    const previews = await createPreviews({ space, count: 10, authorIds: [author.uid] });
    const app = await renderSpace();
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

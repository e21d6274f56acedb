import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { DAY_MS } from '../../../functions/shared/time';
import { adminFirestore, buildImage, createMember, createSpace, pressText } from '../../support/app';
import { createListedPost } from '../../support/server/posts';
import { findCard, pressMenuAction, renderSpace } from '../../support/screens/posts';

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

test('a card shows its author, level, language, thumbnail and counts', async () => {
  const post = await createSpacePost({
    images: [buildImage()],
    lang: 'ar',
    likeCount: 24,
    commentCount: 6,
  });
  await renderSpace(space.id);

  const card = await findCard(post);

  for (const text of [post.title, author.displayName, 'Level 3', 'AR', '24', '6']) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
  expect(card.getByTestId('thumbnail')).toBeOnTheScreen();
});

test('a card shows that a mentor has answered, and its version', async () => {
  const post = await createSpacePost({ images: [buildImage()], mentorCritiqueCount: 1, version: 2 });
  await renderSpace(space.id);

  const card = await findCard(post);

  expect(card.getByText('Mentor critique')).toBeOnTheScreen();
  expect(card.getByText('Version 2')).toBeOnTheScreen();
});

test('a 1440 × 9000 page design is cropped to a card no taller than 4:5', async () => {
  const post = await createSpacePost({ images: [buildImage({ width: 1440, height: 9000 })] });
  await renderSpace(space.id);

  expect((await findCard(post)).getByTestId('mosaic')).toHaveStyle({ aspectRatio: 4 / 5 });
});

test('markup and placeholders in a title show as typed', async () => {
  await createSpacePost({ title: '<b>x</b> {{count}}' });
  await renderSpace(space.id);

  expect(await screen.findByText('<b>x</b> {{count}}')).toBeOnTheScreen();
});

test('an Arabic title is right to left in the English interface', async () => {
  await createSpacePost({ title: 'Figma أداة ممتازة للتصميم' });
  await renderSpace(space.id);

  expect(await screen.findByText('Figma أداة ممتازة للتصميم')).toHaveStyle({ writingDirection: 'rtl' });
});

test('comment counts take all six Arabic plural forms', async () => {
  await Promise.all([0, 1, 2, 3, 11, 100].map((commentCount) => createSpacePost({ commentCount })));
  await renderSpace(space.id, await createMember({ locale: 'ar' }));

  for (const label of ['لا تعليقات', 'تعليق واحد', 'تعليقان', '3 تعليقات', '11 تعليقًا', '100 تعليق']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('Share offers the link of the post', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const post = await createSpacePost();
  const app = await renderSpace(space.id);

  await pressMenuAction(app, post, app.t('common.share'));

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(post.id) });
});

describe('a Pro space', () => {
  beforeEach(async () => {
    space = await createSpace({ proOnly: true });
  });

  test('its posts show a free member no images', async () => {
    const post = await createSpacePost({ images: [buildImage()] });

    await renderSpace(space.id);

    expect((await findCard(post)).queryByTestId('thumbnail')).toBeNull();
  });

  test('its posts open the paywall for a free member', async () => {
    const post = await createSpacePost();
    const app = await renderSpace(space.id);
    const card = await findCard(post);

    fireEvent.press(card.getByText(app.t('posts.card.locked')));

    expect(app.getCurrentRoute().name).toBe('Paywall');
  });

  test('its posts unlock when the member becomes Pro', async () => {
    const post = await createSpacePost();
    const member = await createMember();
    await renderSpace(space.id, member);
    await findCard(post);

    await adminFirestore
      .doc(`users/${member.uid}`)
      .update({ tier: 'pro', proUntil: new Date(Date.now() + DAY_MS) });

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  test('a lapsed member still opens their own post', async () => {
    const member = await createMember({ tier: 'pro', proUntil: Date.now() - DAY_MS });
    const post = await createSpacePost({ authorId: member.uid });
    await renderSpace(space.id, member);

    await pressText(post.title);

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });
});

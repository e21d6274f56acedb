import { fireEvent, screen } from '@testing-library/react-native';

import { FOLLOW_MAX_COUNT, INITIAL_SPACE_COUNT } from '../../../services/posts/spaces';
import { createId, createMember, createSpace, pressText, renderApp } from '../../support/app';
import { createFollow, createListedPost } from '../../support/server/posts';
import {
  fillComposeForm,
  findCard,
  renderSpace,
  submitForm,
  waitForSentPosts,
} from '../../support/screens/posts';

describe('a space after the initial ones', () => {
  let lastSpace;

  beforeAll(async () => {
    // A newer space sorts first.
    lastSpace = await createSpace({ sortOrder: -Date.now() + 1 });
    await Promise.all(Array.from({ length: INITIAL_SPACE_COUNT }, () => createSpace()));
  });

  test('Home shows its chip once All spaces is pressed', async () => {
    const { t } = await renderApp({ member: await createMember() });

    await pressText(t('posts.space.showAll'));

    expect(await screen.findByText(lastSpace.nameEn)).toBeOnTheScreen();
  });

  test('its screen shows its posts', async () => {
    const post = await createListedPost({ authorId: null, spaceId: lastSpace.id });

    await renderSpace(lastSpace.id);

    expect((await findCard(post)).getByText(post.title)).toBeOnTheScreen();
  });

  test('Compose publishes a post in it', async () => {
    const [member, title] = [await createMember(), createId('Poster ')];
    const app = await renderApp({ member, route: ['Compose', { spaceId: lastSpace.id }] });
    await screen.findByText(lastSpace.nameEn);
    await fillComposeForm(app, { title });

    await submitForm(app);

    expect(await waitForSentPosts(app, member)).toMatchObject([{ title, spaceId: lastSpace.id }]);
  });
});

test('a follow beyond the limit is refused with a message', async () => {
  const [member, space] = await Promise.all([createMember(), createSpace()]);
  await Promise.all(
    Array.from({ length: FOLLOW_MAX_COUNT }, () => createFollow(member.uid, createId('space'))),
  );
  const { t } = await renderSpace(space.id, member);

  fireEvent.press(await screen.findByRole('button', { name: t('posts.space.follow'), disabled: false }));

  expect(
    await screen.findByText(t('posts.space.followLimit', { maxCount: FOLLOW_MAX_COUNT })),
  ).toBeOnTheScreen();
});

import {
  createId,
  createMember,
  createPost,
  createSpace,
  findDocuments,
  pressControl,
  queuePickedImages,
  renderApp,
  waitUntil,
} from '../support/app';
import { addImages, fillComposeForm, findCard, getCardIds } from '../support/screens/posts';

test.each([
  ['a public space', false, 'en'],
  ['a Pro space', true, 'ar'],
])("a Pro member's work with 2 images is first in %s with both thumbnails", async (_, proOnly, locale) => {
  const member = await createMember({ tier: 'pro', locale });
  const space = await createSpace({ proOnly });
  const olderPost = await createPost({ authorId: null, spaceId: space.id });
  const app = await renderApp({ member, route: ['Space', { spaceId: space.id }] });
  await findCard(olderPost);

  await pressControl(app.t('posts.compose.newTitle'));
  await fillComposeForm(app, { title: createId('Poster ') });
  queuePickedImages(2);
  await addImages(app, 2);
  await pressControl(app.t('posts.compose.submit'));

  const post = await waitUntil(
    async () => (await findDocuments('posts', { authorId: member.uid }))[0] ?? null,
  );
  const thumbnails = (await findCard(post)).getAllByTestId('thumbnail');
  expect(post).toMatchObject({ kind: 'work', spaceId: space.id });
  expect(getCardIds()).toEqual([post.id, olderPost.id]);
  expect(thumbnails.map((thumbnail) => thumbnail.props.source[0].uri)).toEqual(
    post.imageDetails.map((details) => details.thumbUrl),
  );
  expect(thumbnails).toHaveLength(2);
});

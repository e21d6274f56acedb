import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildImage,
  createId,
  createMember,
  createSpace,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
} from '../../support/app';
import { createListedPost } from '../../support/server/posts';
import {
  fillComposeForm,
  findCard,
  getCardIds,
  pressMenuAction,
  renderSpace,
} from '../../support/screens/posts';

let member;
let space;
let title;

beforeEach(async () => {
  [member, space] = await Promise.all([createMember(), createSpace()]);
  title = createId('Poster ');
});

describe("the member's own post", () => {
  function createOwnPost(fields) {
    return createListedPost({ authorId: member.uid, spaceId: space.id, ...fields });
  }

  test('an edit shows on its card', async () => {
    const post = await createOwnPost({ images: [buildImage()] });
    const app = await renderSpace(space.id, member);
    await pressMenuAction(app, post, app.t('posts.menu.edit'));

    await fillComposeForm(app, { title });
    await pressControl(app.t('common.save'));

    await waitForDocument(`posts/${post.id}`, { title, imageUrls: post.imageUrls });
    expect(await (await findCard(post)).findByText(title)).toBeOnTheScreen();
  });

  test('an edit can remove an image before the first comment', async () => {
    const post = await createOwnPost({ images: [buildImage(), buildImage()] });
    const app = await renderApp({ member, route: ['Compose', { postId: post.id }] });

    await pressControl(app.t('images.remove', { position: 1 }));
    await pressControl(app.t('common.save'));

    await waitForDocument(`posts/${post.id}`, { imageUrls: [post.imageUrls[1]] });
  });

  test('once it has a comment, editing offers no way to change its images', async () => {
    const post = await createOwnPost({ images: [buildImage()], commentCount: 1 });

    const { t } = await renderApp({ member, route: ['Compose', { postId: post.id }] });

    expect(await screen.findByText(t('posts.compose.fixedImages.work'))).toBeOnTheScreen();
    expect(screen.queryByLabelText(t('images.add'))).toBeNull();
  });

  test('deleting it removes its card', async () => {
    const post = await createOwnPost();
    const app = await renderSpace(space.id, member);
    await pressMenuAction(app, post, app.t('posts.menu.delete'));

    await screen.findByText(app.t('posts.menu.deleteTitle'));
    await pressText(app.t('posts.menu.delete'));

    await waitForDocument(`posts/${post.id}`, { status: 'deleted' });
    await waitFor(() => expect(getCardIds()).toHaveLength(0));
  });
});

test("another member's post offers neither Edit nor Delete", async () => {
  const post = await createListedPost({ authorId: createId('author'), spaceId: space.id });
  const { t } = await renderSpace(space.id, member);

  fireEvent.press((await findCard(post)).getByLabelText(t('common.more')));

  expect(await screen.findByText(t('safety.report.action.post'))).toBeOnTheScreen();
  expect(screen.queryByText(t('posts.menu.edit'))).toBeNull();
  expect(screen.queryByText(t('posts.menu.delete'))).toBeNull();
});

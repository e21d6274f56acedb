import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { HOUR_MS } from '../../../functions/shared/time';
import { createPost } from '../../../services/posts/postWrites';
import {
  buildImage,
  createId,
  createMember,
  createSpace,
  findDocuments,
  pressControl,
  pressText,
  purgeCache,
  queuePickedImages,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../../support/app';
import { createListedPost } from '../../support/posts';
import { addImages, fillComposeForm, findCard, getCardIds, pressMenuAction } from '../../support/postsScreen';

let member;
let space;
let title;

async function discardPendingPost(app) {
  await pressControl(app.t('posts.pending.options'));
  await pressText(app.t('posts.discard'));
  await screen.findByText(app.t('posts.pending.discardTitle'));
  await pressText(app.t('posts.discard'));
}

beforeEach(async () => {
  [member, space] = await Promise.all([createMember(), createSpace()]);
  title = createId('Poster ');
});

function renderSpace() {
  return renderApp({ member, route: ['Space', { spaceId: space.id }] });
}

/** Opens Compose from the empty space, and fills in the required fields. */
async function renderFilledForm() {
  const app = await renderSpace();
  await pressText(app.t('posts.compose.newTitle'));
  await fillComposeForm(app, { title });
  return app;
}

function submitForm({ t }) {
  return pressControl(t('posts.compose.submit'));
}

function findMemberPosts() {
  return findDocuments('posts', { authorId: member.uid });
}

/** Waits until the member has a post and the outbox has no more to send, and returns their posts. */
async function waitForSentPosts({ t }) {
  await waitUntil(async () => (await findMemberPosts()).length > 0);
  await waitUntil(() => !screen.queryByLabelText(t('posts.pending.options')));
  return findMemberPosts();
}

describe('a new post', () => {
  test('a free member posts from Home with a chosen space, feedback topics and language', async () => {
    const app = await renderApp({ member, route: ['Compose'] });
    await fillComposeForm(app, { title });
    await pressControl(app.t('posts.compose.space'));
    await pressText(space.nameEn);
    await pressControl(app.t('posts.feedbackTopics.concept'));
    await pressControl(app.t('posts.feedbackTopics.hierarchy'));
    await pressControl(app.t('posts.languages.ar'));

    await submitForm(app);

    expect(await waitForSentPosts(app)).toMatchObject([
      { title, spaceId: space.id, kind: 'work', lang: 'ar', feedbackTopics: ['hierarchy', 'concept'] },
    ]);
  });

  test('a title of spaces and invisible marks is refused beside its field', async () => {
    title = ' \u200F\u200B ';
    const app = await renderFilledForm();

    await submitForm(app);

    expect(await screen.findByText(app.t('posts.compose.errors.title.missing'))).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('Compose');
  });

  test('three quick taps on Post make one post', async () => {
    const app = await renderFilledForm();
    const submitButton = screen.getByLabelText(app.t('posts.compose.submit'));

    [1, 2, 3].forEach(() => fireEvent.press(submitButton));

    expect(await waitForSentPosts(app)).toHaveLength(1);
  });

  test('a post takes six images at most', async () => {
    const app = await renderFilledForm();
    queuePickedImages(8);

    await addImages(app, 6);

    expect(screen.queryByLabelText(app.t('images.add'))).toBeNull();
  });

  test('sending a public post again, as a retry does, succeeds and leaves one post', async () => {
    const post = {
      postId: createId('post'),
      spaceId: space.id,
      kind: 'work',
      title,
      body: 'Body',
      lang: 'en',
      images: [],
      feedbackTopics: [],
    };
    await createPost(member, member.uid, post);

    await createPost(member, member.uid, post);

    expect(await findMemberPosts()).toHaveLength(1);
  });

  test('a post in a Pro space whose response is lost is created once', async () => {
    [member, space] = await Promise.all([createMember({ tier: 'pro' }), createSpace({ proOnly: true })]);
    const app = await renderFilledForm();
    app.dropNextResponse('createGatedPost');

    await submitForm(app);

    expect(await waitForSentPosts(app)).toHaveLength(1);
  });
});

describe('the draft', () => {
  test('its text and images return after the app is killed', async () => {
    const app = await renderFilledForm();
    queuePickedImages(2);
    await addImages(app, 2);

    await app.restartApp();
    app.navigateTo('Compose');

    expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
    expect(screen.getByLabelText(app.t('images.remove', { position: 2 }))).toBeOnTheScreen();
  });

  test('discarding it empties the form', async () => {
    const { t } = await renderFilledForm();

    await pressText(t('posts.compose.discard'));
    await pressText(t('posts.discard'));

    await waitFor(() => expect(screen.getByLabelText(t('posts.compose.title'))).toHaveDisplayValue(''));
  });
});

describe('an unsent post', () => {
  test('it waits offline through a restart, and posts itself when back online', async () => {
    const app = await renderFilledForm();
    queuePickedImages(1);
    await addImages(app, 1);
    await app.goOffline();
    await submitForm(app);
    await screen.findByText(app.t('posts.pending.createPost.offline'));

    purgeCache();
    await app.restartApp();
    await screen.findByText(app.t('posts.pending.createPost.offline'));
    await app.goOnline();

    expect(await waitForSentPosts(app)).toMatchObject([{ title, imageUrls: [expect.any(String)] }]);
  });

  test('its card shows the progress of the upload', async () => {
    const app = await renderFilledForm();
    queuePickedImages(1);
    await addImages(app, 1);
    const uploadSpy = jest.spyOn(app.services.mediaStore, 'upload').mockReturnValue(new Promise(() => {}));
    await submitForm(app);
    await waitFor(() => expect(uploadSpy).toHaveBeenCalled());

    // The image is the first of two files; its thumbnail is the second.
    act(() => uploadSpy.mock.lastCall[2].onProgress(0.5));

    expect(await screen.findByLabelText(app.t('posts.pending.progress'))).toHaveProp('aria-valuenow', 25);
  });

  test('a refusal gives its reason, and Edit brings the text back', async () => {
    member = await createMember({ postingBlockedUntil: new Date(Date.now() + HOUR_MS) });
    const app = await renderFilledForm();
    await submitForm(app);
    await screen.findByText(app.t('refusals.rateLimited'));

    await pressControl(app.t('posts.pending.options'));
    await pressText(app.t('common.edit'));

    expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
  });

  test('discarding it removes its card', async () => {
    const app = await renderFilledForm();
    await app.goOffline();
    await submitForm(app);

    await discardPendingPost(app);

    await waitUntil(() => !screen.queryByText(title));
  });

  test('discarding it deletes the copy that an unanswered attempt published', async () => {
    const app = await renderFilledForm();
    // Firestore alone is unreachable, so the write waits in the SDK's own queue.
    await disableNetwork(app.getFirebase().firestore);
    await submitForm(app);
    await discardPendingPost(app);

    await enableNetwork(app.getFirebase().firestore);

    await waitUntil(async () => {
      expect(await findDocuments('posts', { authorId: member.uid })).toMatchObject([{ status: 'deleted' }]);
    });
  });
});

describe("the member's own post", () => {
  function createOwnPost(fields) {
    return createListedPost({ authorId: member.uid, spaceId: space.id, ...fields });
  }

  test('an edit shows on its card', async () => {
    const post = await createOwnPost({ images: [buildImage()] });
    const app = await renderSpace();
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

  test('deleting it takes its card away', async () => {
    const post = await createOwnPost();
    const app = await renderSpace();
    await pressMenuAction(app, post, app.t('posts.menu.delete'));

    await screen.findByText(app.t('posts.menu.deleteTitle'));
    await pressText(app.t('posts.menu.delete'));

    await waitForDocument(`posts/${post.id}`, { status: 'deleted' });
    await waitFor(() => expect(getCardIds()).toEqual([]));
  });
});

test("another member's post offers neither Edit nor Delete", async () => {
  const post = await createListedPost({ authorId: createId('author'), spaceId: space.id });
  const { t } = await renderSpace();

  fireEvent.press((await findCard(post)).getByLabelText(t('common.more')));

  expect(await screen.findByText(t('safety.report.action.post'))).toBeOnTheScreen();
  expect(screen.queryByText(t('posts.menu.edit'))).toBeNull();
  expect(screen.queryByText(t('posts.menu.delete'))).toBeNull();
});

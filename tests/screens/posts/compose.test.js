import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createPost } from '../../../services/posts/postWrites';
import {
  createId,
  createMember,
  createSpace,
  fillField,
  findDocuments,
  pressControl,
  pressText,
  queuePickedImages,
  renderApp,
} from '../../support/app';
import {
  addImages,
  fillComposeForm,
  renderFilledForm,
  submitForm,
  waitForSentPosts,
} from '../../support/screens/posts';

let member;
let space;
let title;

beforeEach(async () => {
  [member, space] = await Promise.all([createMember(), createSpace()]);
  title = createId('Poster ');
});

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

    expect(await waitForSentPosts(app, member)).toMatchObject([
      { title, spaceId: space.id, kind: 'work', lang: 'ar', feedbackTopics: ['hierarchy', 'concept'] },
    ]);
  });

  test('a title of spaces and invisible marks is refused beside its field', async () => {
    title = ' \u200F\u200B ';
    const app = await renderFilledForm({ member, space, title });

    await submitForm(app);

    expect(await screen.findByText(app.t('posts.compose.errors.title.missing'))).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('Compose');
  });

  test('submitting without a body focuses the body field', async () => {
    const app = await renderFilledForm({ member, space, title });
    await fillField(app.t('posts.compose.body'), '');
    const focusMock = TextInput.prototype.focus.mockClear();

    await submitForm(app);

    expect(focusMock.mock.contexts.map((input) => input.props['aria-label'])).toEqual([
      app.t('posts.compose.body'),
    ]);
  });

  test('submitting without a space shows the error beside the space field', async () => {
    const app = await renderApp({ member, route: ['Compose'] });
    await fillComposeForm(app, { title });

    await submitForm(app);

    expect(await screen.findByText(app.t('posts.compose.errors.space.missing'))).toBeOnTheScreen();
  });

  test('three quick taps on Post make one post', async () => {
    const app = await renderFilledForm({ member, space, title });
    const submitButton = screen.getByLabelText(app.t('posts.compose.submit'));

    [1, 2, 3].forEach(() => fireEvent.press(submitButton));

    expect(await waitForSentPosts(app, member)).toHaveLength(1);
  });

  test('a post takes six images at most', async () => {
    const app = await renderFilledForm({ member, space, title });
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

    expect(await findDocuments('posts', { authorId: member.uid })).toHaveLength(1);
  });

  test('a post in a Pro space whose response is lost is created once', async () => {
    [member, space] = await Promise.all([createMember({ tier: 'pro' }), createSpace({ proOnly: true })]);
    const app = await renderFilledForm({ member, space, title });
    app.dropNextResponse('createGatedPost');

    await submitForm(app);

    expect(await waitForSentPosts(app, member)).toHaveLength(1);
  });
});

describe('the draft', () => {
  test('its text and images return after the app is killed', async () => {
    const app = await renderFilledForm({ member, space, title });
    queuePickedImages(2);
    await addImages(app, 2);

    await app.restartApp();
    app.navigateTo('Compose');

    expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
    expect(screen.getByLabelText(app.t('images.remove', { position: 2 }))).toBeOnTheScreen();
  });

  test('leaving asks for confirmation when it could not be stored', async () => {
    const app = await renderFilledForm({ member, space, title });
    const setItemSpy = jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('storage is full'));
    await fillField(app.t('posts.compose.title'), 'Unsaved title');
    await screen.findByText(app.t('common.draftNotSaved'));
    setItemSpy.mockRestore();

    app.goBack();

    expect(await screen.findByText(app.t('posts.compose.unsavedMessage'))).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('Compose');
  });

  test('discarding it empties the form', async () => {
    const { t } = await renderFilledForm({ member, space, title });

    await pressText(t('posts.compose.discard'));
    await pressText(t('posts.discard'));

    await waitFor(() => expect(screen.getByLabelText(t('posts.compose.title'))).toHaveDisplayValue(''));
  });
});

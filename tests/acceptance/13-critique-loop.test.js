import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { getAlertRoute } from '../../functions/shared/alerts';
import {
  createMember,
  createSpace,
  fillField,
  findDocuments,
  pressControl,
  queuePickedImages,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import { findPostAlerts, getCommentPath, waitForComment } from '../support/server/comments';
import {
  findCommentRow,
  getPinLabel,
  openPost,
  placePin,
  sendComment,
  waitForTextRemoval,
} from '../support/screens/comments';

const PIN_POINT = { x: 0.25, y: 0.5 };
const TEXTS = {
  ar: {
    title: 'ملصق ليالي العود',
    body: 'هل التسلسل واضح؟',
    critique: 'كبّر التاريخ درجة.',
    note: 'كبّرت التاريخ.',
  },
  en: {
    title: 'Oud Nights poster',
    body: 'Is the hierarchy clear?',
    critique: 'Take the date up a size.',
    note: 'Enlarged the date.',
  },
};

const getVersionName = (app, version) => app.t('comments.versions.name', { version });

async function addImageAndSubmit(app, submitLabel) {
  queuePickedImages([{ width: 1600, height: 1200 }]);
  await pressControl(app.t('images.add'));
  await screen.findByLabelText(app.t('images.remove', { position: 1 }));
  fireEvent.press(await screen.findByRole('button', { name: submitLabel, disabled: false }));
}

async function postWork(author, texts) {
  const space = await createSpace();
  const app = await renderApp({ member: author, route: ['Compose', { spaceId: space.id }] });
  await fillField(app.t('posts.compose.title'), texts.title);
  await fillField(app.t('posts.compose.body'), texts.body);
  await pressControl(app.t('posts.feedbackTopics.hierarchy'));
  await addImageAndSubmit(app, app.t('posts.compose.submit'));

  return waitUntil(async () => (await findDocuments('posts', { authorId: author.uid }))[0] ?? null);
}

async function pinCritique(critic, post, texts) {
  const app = await openPost(critic, post);
  await placePin(app, PIN_POINT);
  expect(await screen.findByText(app.t('comments.prompts.hierarchy'))).toBeOnTheScreen();
  await sendComment(app, texts.critique);

  const critique = await waitForComment(post, texts.critique);
  expect(critique).toMatchObject({
    kind: 'critique',
    version: 1,
    pin: { imageIndex: 0, number: 1, ...PIN_POINT },
  });
  return critique;
}

async function readPinnedCritique(app, critique) {
  const pin = await screen.findByLabelText(getPinLabel(app, critique));
  const pinCenter = PIN_POINT.x * Dimensions.get('window').width;
  expect(pin).toHaveStyle({ start: pinCenter - TOUCH_TARGET_SIZE / 2 });

  fireEvent.press(pin);
  const panel = within(await screen.findByTestId('pinned-critique'));
  expect(panel.getByText(critique.body)).toBeOnTheScreen();
  fireEvent.press(panel.getByLabelText(app.t('common.close')));
}

async function addVersion(app, critique, texts) {
  await pressControl(app.t('comments.versions.add'));
  await fillField(app.t('comments.versions.noteLabel'), texts.note);
  await addImageAndSubmit(app, app.t('comments.versions.publish'));

  await screen.findByRole('button', { name: getVersionName(app, 2), selected: true });
  await waitForTextRemoval(critique.body);
  expect(screen.queryByLabelText(getPinLabel(app, critique))).toBeNull();
}

async function markHelpful(app, critique) {
  await pressControl(getVersionName(app, 1));
  fireEvent.press((await findCommentRow(critique)).getByRole('checkbox'));

  await waitForDocument(getCommentPath(critique), { isHelpful: true });
}

async function compareVersions(app, post, texts) {
  const revisedPost = await waitForDocument(`posts/${post.id}`, { version: 2 });
  await pressControl(app.t('comments.compare.open'));

  const slider = await screen.findByRole('adjustable');
  const getImageUrl = (testID) => within(slider).getByTestId(testID).props.source[0].uri;
  expect(getImageUrl('before-image')).toBe(post.imageUrls[0]);
  expect(getImageUrl('after-image')).toBe(revisedPost.imageUrls[0]);
  expect(slider).toHaveStyle({ direction: 'ltr' });
  expect(screen.getByText(texts.note)).toBeOnTheScreen();
}

test.each(['ar', 'en'])(
  'work gets a pinned critique, a revision, a comparison and a helpful mark (%s)',
  async (locale) => {
    const texts = TEXTS[locale];
    const [author, critic] = await Promise.all([
      createMember({ locale }),
      createMember({ locale, role: 'mentor' }),
    ]);

    const post = await postWork(author, texts);
    const critique = await pinCritique(critic, post, texts);
    await waitForDocument(`posts/${post.id}`, { critiqueCount: 1, mentorCritiqueCount: 1 });

    const [critiqueAlert] = await findPostAlerts(post, author);
    const authorApp = await openPost(author, post, getAlertRoute(critiqueAlert).params);
    await readPinnedCritique(authorApp, critique);
    await addVersion(authorApp, critique, texts);
    await markHelpful(authorApp, critique);

    await compareVersions(await openPost(critic, post), post, texts);
    const alertVariants = (await findPostAlerts(post, critic)).map(({ variant }) => variant);
    expect(alertVariants.sort()).toEqual(['helpful', 'revision']);
    await waitForDocument(`users/${critic.uid}`, { counters: { critiques: 1, helpfulCritiques: 1 } });
  },
);

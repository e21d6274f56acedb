import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fillField, pressControl, renderApp, waitUntil } from './app';

/** Opens `post` as `member` and waits until its composer is up. */
export async function openPost(member, post, params) {
  const app = await renderApp({ member, route: ['PostDetail', { postId: post.id, ...params }] });
  await findComposer(app);
  return app;
}

export function findComposer(app) {
  return screen.findByLabelText(app.t('comments.inputLabel'));
}

export async function sendComment(app, body) {
  await fillField(app.t('comments.inputLabel'), body);
  await pressControl(app.t('common.send'));
}

/** Returns the queries of one comment's row. */
export async function findCommentRow(comment) {
  return within(await screen.findByTestId(`comment-${comment.id}`));
}

export function waitForTextRemoval(text) {
  return waitUntil(() => screen.queryByText(text) === null);
}

/** Starts a pin and taps the 4:3 image at the fractions `x` and `y`. */
export async function placePin(app, { x, y }) {
  await pressControl(app.t('comments.addPin'));
  const image = await screen.findByRole('button', { name: app.t('images.pinHint') });
  const { width } = Dimensions.get('window');

  fireEvent(image, 'pressIn', { nativeEvent: { locationX: x * width, locationY: y * width * 0.75 } });
  fireEvent.press(image);
}

/** Returns the label of the pin that `comment` has on the image. */
export function getPinLabel(app, comment) {
  return app.t('images.pinWithNote', { number: comment.pin.number, note: comment.body });
}

import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fillField, pressControl, renderApp, waitUntil } from '../app';

/** Opens `post` as `member` and waits until its composer shows. */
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

export function openCommentMenu(app, author) {
  return pressControl(app.t('comments.menu', { name: author.displayName }));
}

export async function placePin(app, point) {
  await pressControl(app.t('comments.addPin'));
  await pressImagePoint(app, point);
}

/** Taps the 4:3 image, which must be waiting for a pin, at the fractions `x` and `y`. */
export async function pressImagePoint(app, { x, y }) {
  const image = await screen.findByRole('button', { name: app.t('images.pinHint') });
  const { width } = Dimensions.get('window');

  fireEvent(image, 'pressIn', { nativeEvent: { locationX: x * width, locationY: y * width * 0.75 } });
  fireEvent.press(image);
}

/** Returns the label of the pin that `comment` has on the image. */
export function getPinLabel(app, comment) {
  return app.t('images.pinWithNote', { number: comment.pin.number, note: comment.body });
}

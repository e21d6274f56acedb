import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  createMember,
  fillField,
  findDocuments,
  pressControl,
  pressText,
  renderApp,
  waitUntil,
} from '../app';

const CARD_ID_PREFIX = 'post-card-';

/** Opens the space as `member`, or else as a new free member. */
export async function renderSpace(spaceId, member) {
  return renderApp({ member: member ?? (await createMember()), route: ['Space', { spaceId }] });
}

/** Returns the queries of the card of `post`. */
export async function findCard(post) {
  return within(await screen.findByTestId(`${CARD_ID_PREFIX}${post.id}`));
}

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Returns the post ids of the mounted cards in display order, which recycling makes differ from tree order. */
export function getCardIds() {
  return screen
    .queryAllByTestId(new RegExp(`^${CARD_ID_PREFIX}`))
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((card) => card.props.testID.slice(CARD_ID_PREFIX.length));
}

/** The default rows are so short that a whole page is in view, and so the next one loads at once. */
export function mockCardHeight(height) {
  const measureLayout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
  return jest.spyOn(measureLayout, 'measureItemLayout').mockReturnValue({ x: 0, y: 0, width: 390, height });
}

/** Opens the menu of the card of `post` and presses `actionLabel`. */
export async function pressMenuAction({ t }, post, actionLabel) {
  fireEvent.press((await findCard(post)).getByLabelText(t('common.more')));
  await pressText(actionLabel);
}

export async function fillComposeForm({ t }, { title, body = 'What would you change?' }) {
  await fillField(t('posts.compose.title'), title);
  await fillField(t('posts.compose.body'), body);
}

/** Opens Compose from the empty `space`, and fills in the required fields. */
export async function renderFilledForm({ member, space, title }) {
  const app = await renderSpace(space.id, member);
  await pressText(app.t('posts.compose.newTitle'));
  await fillComposeForm(app, { title });
  return app;
}

export function submitForm({ t }) {
  return pressControl(t('posts.compose.submit'));
}

/** Waits until `member` has a post and the outbox has no more to send, and returns their posts. */
export async function waitForSentPosts({ t }, member) {
  const findPosts = () => findDocuments('posts', { authorId: member.uid });
  await waitUntil(async () => (await findPosts()).length > 0);
  await waitUntil(() => !screen.queryByLabelText(t('posts.pending.options')));
  return findPosts();
}

/** Presses Add images and waits until the form holds `expectedCount` images and can be sent. */
export async function addImages({ t }, expectedCount) {
  await pressControl(t('images.add'));
  await screen.findByLabelText(t('images.remove', { position: expectedCount }));
  await screen.findByRole('button', { name: t('posts.compose.submit'), disabled: false });
}

export async function openSavedPosts(app) {
  app.openTab('Profile');
  await pressControl(app.t('profile.saved'), 'tab');
}

import { fireEvent, screen, within } from '@testing-library/react-native';

const CARD_ID_PREFIX = 'post-card-';

/** Returns the queries of the card of `post`. */
export async function findCard(post) {
  return within(await screen.findByTestId(`${CARD_ID_PREFIX}${post.id}`));
}

/** Returns the post ids of the mounted cards. They are in display order until the list recycles a row. */
export function getCardIds() {
  return screen
    .queryAllByTestId(new RegExp(`^${CARD_ID_PREFIX}`))
    .map((card) => card.props.testID.slice(CARD_ID_PREFIX.length));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Opens the menu of the card of `post` and presses `actionLabel`. */
export async function pressMenuAction({ t }, post, actionLabel) {
  fireEvent.press((await findCard(post)).getByLabelText(t('common.more')));
  await pressText(actionLabel);
}

export async function fillComposeForm({ t }, { title, body = 'What would you change?' }) {
  fireEvent.changeText(await screen.findByLabelText(t('posts.compose.title')), title);
  fireEvent.changeText(screen.getByLabelText(t('posts.compose.body')), body);
}

/** Presses Add images and waits for the picker's `expectedCount` images to be ready. */
export async function addImages({ t }, expectedCount) {
  await pressLabel(t('images.add'));
  await screen.findByLabelText(t('images.remove', { position: expectedCount }));
}

export async function openSavedPosts(app) {
  app.openTab('Profile');
  await pressLabel(app.t('profile.saved'));
}

import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { VERSION_PIN_MAX_COUNT } from '../../../functions/shared/comments';
import { buildImage, createMember, createPost, fillField, pressControl } from '../../support/app';
import { createComment, replacePostImage, waitForComment } from '../../support/server/comments';
import {
  findCommentRow,
  findComposer,
  getPinLabel,
  openPost,
  placePin,
  pressImagePoint,
  waitForTextRemoval,
  sendComment,
} from '../../support/screens/comments';

const BODY = 'Raise the date.';
const POINT = { x: 0.25, y: 0.5 };

let author;
let critic;

beforeAll(async () => {
  [author, critic] = await Promise.all([createMember(), createMember()]);
});

function createWork(fields) {
  return createPost({ authorId: author.uid, images: [buildImage(), buildImage()], ...fields });
}

function createPinnedCritique(post, pin) {
  return createComment(post, { authorId: critic.uid, pin: { imageIndex: 0, x: 0.5, y: 0.5, ...pin } });
}

async function findPanel() {
  return within(await screen.findByTestId('pinned-critique'));
}

/** Calls the newest listener that the spy `addListener` has recorded, as Android does. */
function pressBackButton(addListener) {
  const [, listener] = addListener.mock.lastCall;
  addListener.mockRestore();
  act(() => void listener());
}

describe('a work with pins', () => {
  let post;
  let firstCritique;
  let secondCritique;
  let app;

  beforeEach(async () => {
    post = await createWork();
    firstCritique = await createPinnedCritique(post, { number: 1 });
    secondCritique = await createPinnedCritique(post, { number: 2, imageIndex: 1 });
    app = await openPost(critic, post);
  });

  test('tapping a pin shows its critique', async () => {
    await pressControl(getPinLabel(app, firstCritique));

    expect((await findPanel()).getByText(firstCritique.body)).toBeOnTheScreen();
  });

  test("tapping a critique's number turns to its image and selects its pin", async () => {
    await pressControl(app.t('comments.showPin', { number: 2 }));

    expect(await screen.findByLabelText(getPinLabel(app, secondCritique))).toBeSelected();
  });

  test('the panel steps to the next pin', async () => {
    await pressControl(getPinLabel(app, firstCritique));

    await pressControl(app.t('comments.nextPin'));

    expect(await (await findPanel()).findByText(secondCritique.body)).toBeOnTheScreen();
  });

  test('the pins of every image are offered as a list', async () => {
    await pressControl(app.t('comments.pinCount', { count: 2 }));

    await pressControl(getPinLabel(app, secondCritique));

    expect((await findPanel()).getByText(secondCritique.body)).toBeOnTheScreen();
  });

  test("Android's back button closes the panel", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl(getPinLabel(app, firstCritique));
    await findPanel();

    pressBackButton(addListener);

    expect(await findComposer(app)).toBeOnTheScreen();
  });

  test("Android's back button cancels the choice of a point", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl(app.t('comments.addPin'));
    await screen.findByText(app.t('comments.pinSteps.requested.title'));

    pressBackButton(addListener);

    expect(await screen.findByRole('button', { name: app.t('comments.addPin') })).toBeOnTheScreen();
  });

  test('placing a pin closes the panel of another pin', async () => {
    await pressControl(app.t('comments.addPin'));
    await pressControl(getPinLabel(app, firstCritique));
    await findPanel();

    await pressImagePoint(app, POINT);

    expect(await screen.findByText(app.t('comments.pinSteps.placed.title'))).toBeOnTheScreen();
  });

  test('a removed draft pin is not sent', async () => {
    await placePin(app, POINT);
    await pressControl(app.t('comments.removePin'));

    await sendComment(app, 'Unpinned');

    const comment = await waitForComment(post, 'Unpinned');
    expect(comment.pin).toBeNull();
  });
});

describe('a pin whose image was replaced before it was sent', () => {
  let post;
  let app;

  beforeEach(async () => {
    post = await createWork();
    app = await openPost(critic, post);
    await app.goOffline();
    await placePin(app, POINT);
    await sendComment(app, BODY);
    await screen.findByText(app.t('comments.waiting'));
    await replacePostImage(post);
  });

  /** Reconnects, and waits until the post shows its one new image and the refusal. */
  async function waitForRefusal() {
    await app.goOnline();
    await screen.findByLabelText(app.t('images.open', { position: 1, total: 1 }));
    await screen.findByText(app.t('refusals.pinImageReplaced'));
  }

  test('a member who is still on the post gets a toast', async () => {
    await app.goOnline();

    expect(await screen.findByText(app.t('comments.refusedTitle'))).toBeOnTheScreen();
    expect(screen.queryByText(app.t('comments.openRefused'))).toBeNull();
  });

  test('its critique can be sent without it', async () => {
    await waitForRefusal();

    await pressControl(app.t('comments.sendWithoutPin'));

    expect(await waitForComment(post, BODY)).toMatchObject({ kind: 'critique', pin: null });
    await waitForTextRemoval(app.t('refusals.pinImageReplaced'));
  });

  test('its critique can be pinned on the new image', async () => {
    await waitForRefusal();

    await pressControl(app.t('comments.pinAgain'));
    await pressImagePoint(app, { x: 0.75, y: 0.25 });
    await pressControl(app.t('common.send'));

    expect(await waitForComment(post, BODY)).toMatchObject({ pin: { x: 0.75, y: 0.25, number: 1 } });
  });

  test('pinning it again keeps the text that is already in the composer', async () => {
    await waitForRefusal();
    await fillField(app.t('comments.inputLabel'), 'Another point.');

    await pressControl(app.t('comments.pinAgain'));

    await screen.findByText(app.t('comments.pinSteps.requested.title'));
    expect((await findComposer(app)).props.value).toBe(`Another point.\n\n${BODY}`);
  });

  test('a member who has left the post is led back to the critique', async () => {
    app.goBack();
    await app.goOnline();

    await pressControl(app.t('comments.openRefused'));

    expect(await screen.findByText(BODY)).toBeOnTheScreen();
  });
});

test('a work without critique offers to start a pin', async () => {
  const app = await openPost(critic, await createWork());

  await pressControl(app.t('comments.empty.addPin'));

  expect(await screen.findByRole('button', { name: app.t('images.pinHint') })).toBeOnTheScreen();
});

test('a version at the pin limit says so in place of starting a pin', async () => {
  const post = await createWork();
  const critique = await createPinnedCritique(post, { number: VERSION_PIN_MAX_COUNT });
  const app = await openPost(critic, post);
  await findCommentRow(critique);

  await pressControl(app.t('comments.addPin'));

  expect(await screen.findByText(app.t('refusals.pinLimitReached'))).toBeOnTheScreen();
  expect(screen.queryByText(app.t('comments.pinSteps.requested.title'))).toBeNull();
});

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { toImageFields } from '../../functions/shared/images';
import {
  buildImage,
  createMember,
  createPost,
  pressControl,
  queuePickedImages,
  renderApp,
  waitForDocument,
} from '../support/app';
import { createComment, getCommentPath, waitForComment } from '../support/comments';
import {
  findCommentRow,
  findComposer,
  getPinLabel,
  openPost,
  placePin,
  sendComment,
} from '../support/commentsScreen';

let author;
let critic;

beforeAll(async () => {
  [author, critic] = await Promise.all([createMember(), createMember()]);
});

function createWork(fields) {
  return createPost({ authorId: author.uid, images: [buildImage(), buildImage()], ...fields });
}

/** Returns a work whose newest version is `version`. */
function createRevisedWork(version) {
  const previousVersions = Array.from({ length: version - 1 }, (_, index) => ({
    version: index + 1,
    ...toImageFields([buildImage()]),
    note: '',
    createdAt: new Date(),
  }));
  return createWork({ version, previousVersions, versionNote: 'Larger date', versionCreatedAt: new Date() });
}

function createPinnedCritique(post, pin) {
  return createComment(post, { authorId: critic.uid, pin: { imageIndex: 0, x: 0.5, y: 0.5, ...pin } });
}

async function findPanel() {
  return within(await screen.findByTestId('pinned-critique'));
}

describe('pins', () => {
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

  test('a removed draft pin is not sent', async () => {
    await placePin(app, { x: 0.25, y: 0.5 });
    await pressControl(app.t('comments.removePin'));

    await sendComment(app, 'Unpinned');

    const comment = await waitForComment(post, 'Unpinned');
    expect(comment.pin).toBeNull();
  });
});

test("the critique box steps through the author's topics", async () => {
  const app = await openPost(critic, await createWork({ feedbackTopics: ['hierarchy', 'colour'] }));

  fireEvent(await findComposer(app), 'focus');
  fireEvent.press(await screen.findByText(app.t('comments.prompts.hierarchy')));

  expect(await screen.findByText(app.t('comments.prompts.colour'))).toBeOnTheScreen();
});

describe('the helpful mark', () => {
  test('a mark set offline shows at once and is sent on reconnecting', async () => {
    const post = await createWork();
    const critique = await createComment(post, { authorId: critic.uid });
    const app = await openPost(author, post);
    await findCommentRow(critique);
    await app.goOffline();

    await pressControl(app.t('comments.markHelpful'), 'checkbox');
    await screen.findByRole('checkbox', { checked: true });
    await app.goOnline();

    await waitForDocument(getCommentPath(critique), { isHelpful: true });
  });

  test('other members see the mark and cannot set it', async () => {
    const post = await createWork();
    const critique = await createComment(post, { isHelpful: true });
    const app = await openPost(critic, post);

    const row = await findCommentRow(critique);

    expect(row.getByText(app.t('comments.helpedAuthor'))).toBeOnTheScreen();
    expect(row.queryByRole('checkbox')).toBeNull();
  });
});

describe('versions', () => {
  test('a link to a reply opens the version of its thread', async () => {
    const post = await createRevisedWork(2);
    const parent = await createComment(post, { version: 1 });
    const reply = await createComment(post, { version: 1, parentId: parent.id, kind: 'reply' });

    const app = await openPost(critic, post, { commentId: reply.id });

    expect(await screen.findByText(reply.body)).toBeOnTheScreen();
    expect(screen.getByLabelText(app.t('comments.versions.name', { version: 1 }))).toBeSelected();
  });

  test('a comment written on an earlier version stays with it', async () => {
    const post = await createRevisedWork(2);
    const app = await openPost(critic, post);

    await pressControl(app.t('comments.empty.openVersion', { version: 1 }));
    await screen.findByText(app.t('comments.onVersion', { version: 1 }));
    await sendComment(app, 'The first was calmer.');

    const comment = await waitForComment(post, 'The first was calmer.');
    expect(comment.version).toBe(1);
  });

  test('a version that only keeps current images is not queued', async () => {
    const post = await createWork();
    const app = await renderApp({ member: author, route: ['AddVersion', { postId: post.id }] });
    await pressControl(app.t('comments.versions.keepImage', { position: 2 }));
    await screen.findByLabelText(app.t('images.remove', { position: 1 }));

    await pressControl(app.t('comments.versions.publish'));

    expect(await screen.findByText(app.t('comments.versions.imageRequired'))).toBeOnTheScreen();
  });

  test('a version added offline waits on the post and is published on reconnecting', async () => {
    const post = await createWork();
    const app = await openPost(author, post);
    await app.goOffline();
    await pressControl(app.t('comments.versions.add'));
    queuePickedImages(1);
    await pressControl(app.t('images.add'));
    await screen.findByLabelText(app.t('images.remove', { position: 1 }));
    await waitFor(() =>
      expect(screen.getByRole('button', { name: app.t('comments.versions.publish') })).toBeEnabled(),
    );

    await pressControl(app.t('comments.versions.publish'));
    await screen.findByText(app.t('comments.waiting'));
    await app.goOnline();

    expect(await screen.findByLabelText(app.t('comments.versions.name', { version: 2 }))).toBeSelected();
  });
});

describe('the comparison', () => {
  const getName = (app, version) => app.t('comments.versions.name', { version });

  async function openComparison(version) {
    const post = await createRevisedWork(version);
    return renderApp({ member: critic, route: ['CompareVersions', { postId: post.id }] });
  }

  test('a screen reader moves the divider in steps', async () => {
    await openComparison(2);

    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByRole('adjustable', { value: { now: 60 } })).toBeOnTheScreen();
  });

  test('choosing an earlier "after" keeps "before" older than it', async () => {
    const app = await openComparison(3);

    const afterChoices = within(await screen.findByLabelText(app.t('comments.compare.after')));
    fireEvent.press(afterChoices.getByLabelText(getName(app, 2)));

    const name = app.t('comments.compare.slider', { before: getName(app, 1), after: getName(app, 2) });
    expect(await screen.findByRole('adjustable', { name })).toBeOnTheScreen();
  });
});

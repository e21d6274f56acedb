import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { COMMENT_MAX_LENGTH } from '../../../functions/shared/limits';
import {
  adminFirestore,
  buildImage,
  createMember,
  createPost,
  findDocuments,
  pressControl,
  waitForDocument,
} from '../../support/app';
import { createComment, getCommentPath, waitForComment } from '../../support/server/comments';
import {
  findCommentRow,
  findComposer,
  openCommentMenu,
  openPost,
  sendComment,
  waitForTextRemoval,
} from '../../support/screens/comments';
import { setConnected } from '../../support/fakes/netInfo';

const BODY = 'Raise the date.';

let author;
let reader;
let post;

beforeAll(async () => {
  [author, reader] = await Promise.all([createMember(), createMember()]);
});

beforeEach(async () => {
  post = await createPost({ authorId: author.uid, images: [buildImage()] });
});

test('three quick taps on Send post one comment', async () => {
  const app = await openPost(reader, post);
  fireEvent.changeText(await findComposer(app), BODY);
  const sendButton = screen.getByRole('button', { name: app.t('common.send') });

  [1, 2, 3].forEach(() => fireEvent.press(sendButton));

  await waitForComment(post, BODY);
  await waitForTextRemoval(app.t('comments.sending'));
  expect(await findDocuments(`posts/${post.id}/comments`)).toHaveLength(1);
});

test('a half-written reply returns after the app is killed', async () => {
  const parent = await createComment(post, { authorId: author.uid });
  const app = await openPost(reader, post);
  fireEvent.press((await findCommentRow(parent)).getByRole('button', { name: app.t('comments.reply') }));
  fireEvent.changeText(await findComposer(app), BODY);

  await app.restartApp();
  app.navigateTo('PostDetail', { postId: post.id });

  expect(await findComposer(app)).toHaveDisplayValue(BODY);
  expect(
    await screen.findByText(app.t('comments.replyingTo', { name: author.displayName })),
  ).toBeOnTheScreen();
});

test('a reply is stored in the thread of the answered comment', async () => {
  const parent = await createComment(post, { authorId: author.uid });
  const app = await openPost(reader, post);

  fireEvent.press((await findCommentRow(parent)).getByRole('button', { name: app.t('comments.reply') }));
  await sendComment(app, BODY);

  expect(await waitForComment(post, BODY)).toMatchObject({ parentId: parent.id, kind: 'reply' });
});

test('text over the limit stays in the box and cannot be sent', async () => {
  const app = await openPost(reader, post);

  fireEvent.changeText(await findComposer(app), 'a'.repeat(COMMENT_MAX_LENGTH + 3));

  expect(await screen.findByText(app.t('comments.tooLong', { count: 3 }))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: app.t('common.send') })).toBeDisabled();
});

test('a comment written offline waits, survives a restart and is sent on reconnecting', async () => {
  const app = await openPost(reader, post);
  await app.goOffline();
  await sendComment(app, BODY);
  await screen.findByText(app.t('comments.waiting'));

  await app.restartApp();
  await app.goOnline();

  expect(await waitForComment(post, BODY)).toMatchObject({ authorId: reader.uid });
});

test('a failed comment keeps its text and is sent by Retry', async () => {
  const app = await openPost(reader, post);
  const restoreCalls = app.failCalls('savePostComment');
  await sendComment(app, BODY);
  await screen.findByText(app.t('comments.notSent'));

  restoreCalls();
  await pressControl(app.t('common.retry'));

  expect(await waitForComment(post, BODY)).toMatchObject({ authorId: reader.uid });
});

test('a comment refused because its post was deleted keeps its text for copying', async () => {
  const app = await openPost(reader, post);
  await app.goOffline();
  await sendComment(app, BODY);
  await adminFirestore.doc(`posts/${post.id}`).update({ status: 'deleted' });
  await app.goOnline();
  await screen.findByText(app.t('comments.post.unavailable.deleted'));
  await screen.findByText(app.t('refusals.postUnavailable'));

  await openCommentMenu(app, reader);
  await pressControl(app.t('comments.copy'));

  expect(setStringAsync).toHaveBeenCalledWith(BODY);
});

describe("one's own comment", () => {
  let comment;
  let app;

  beforeEach(async () => {
    comment = await createComment(post, { authorId: reader.uid });
    app = await openPost(reader, post);
    await openCommentMenu(app, reader);
  });

  /** Unlike goOffline, this leaves the server reachable, so that a request would be counted. */
  function reportOffline() {
    act(() => setConnected(false));
  }

  async function editComment() {
    await pressControl(app.t('common.edit'));
    fireEvent.changeText(await screen.findByLabelText(app.t('comments.editLabel')), BODY);
    fireEvent.press(screen.getByText(app.t('common.save')));
  }

  test('an edit shows in the list', async () => {
    await editComment();

    expect(await (await findCommentRow(comment)).findByText(BODY)).toBeOnTheScreen();
  });

  test('a failed edit shows its error and keeps the text', async () => {
    app.failCalls('updatePostComment');

    await editComment();

    expect(await screen.findByText(app.t('refusals.network'))).toBeOnTheScreen();
    expect(screen.getByLabelText(app.t('comments.editLabel'))).toHaveDisplayValue(BODY);
  });

  test('an edit made offline fails without a request and keeps the text', async () => {
    reportOffline();

    await editComment();

    expect(await screen.findByText(app.t('refusals.network'))).toBeOnTheScreen();
    expect(screen.getByLabelText(app.t('comments.editLabel'))).toHaveDisplayValue(BODY);
    expect(app.getCallCount('updatePostComment')).toBe(0);
  });

  test('a deletion made offline fails without a request', async () => {
    reportOffline();

    await pressControl(app.t('common.delete'));
    await pressControl(app.t('comments.deleteConfirm'));

    expect(await screen.findByText(app.t('refusals.network'))).toBeOnTheScreen();
    expect(app.getCallCount('deletePostComment')).toBe(0);
  });

  test('it is deleted after a confirmation', async () => {
    await pressControl(app.t('common.delete'));
    await pressControl(app.t('comments.deleteConfirm'));

    await waitForTextRemoval(comment.body);
    await waitForDocument(getCommentPath(comment), { status: 'deleted' });
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { COMMENT_MAX_LENGTH, PAGE_SIZE } from '../../functions/shared/limits';
import {
  adminFirestore,
  buildImage,
  createId,
  createMember,
  createPost,
  createSpace,
  findDocuments,
  pressControl,
  renderApp,
  waitForDocument,
} from '../support/app';
import { createComment, getCommentPath, saveComment, waitForComment } from '../support/comments';
import {
  findCommentRow,
  findComposer,
  getPinLabel,
  openPost,
  sendComment,
  waitForTextRemoval,
} from '../support/commentsScreen';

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

async function openCommentMenu(app, member) {
  await pressControl(app.t('comments.menu', { name: member.displayName }));
}

describe('the post', () => {
  test('it reads offline with its comments after a restart', async () => {
    const comment = await createComment(post, { authorId: author.uid });
    const app = await openPost(reader, post);
    await screen.findByText(comment.body);

    await app.goOffline();
    await app.restartApp();
    app.navigateTo('PostDetail', { postId: post.id });

    expect(await screen.findByText(comment.body)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: post.title })).toBeOnTheScreen();
    expect(screen.getByText(app.t('states.offlineBanner'))).toBeOnTheScreen();
  });

  test('a free member sees the title of a gated post, an upgrade button and no body', async () => {
    const space = await createSpace({ proOnly: true });
    const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id });
    await waitForDocument(`postPreviews/${gatedPost.id}`);

    const app = await renderApp({ member: reader, route: ['PostDetail', { postId: gatedPost.id }] });

    expect(await screen.findByText(app.t('comments.post.lockedMessage'))).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: gatedPost.title })).toBeOnTheScreen();
    expect(screen.queryByText(gatedPost.body)).toBeNull();
  });

  test('an author without Pro reads their gated post and cannot comment', async () => {
    const space = await createSpace({ proOnly: true });
    const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id });

    const app = await renderApp({ member: author, route: ['PostDetail', { postId: gatedPost.id }] });

    expect(await screen.findByRole('button', { name: app.t('comments.upgradeToComment') })).toBeOnTheScreen();
    expect(screen.getByText(gatedPost.body)).toBeOnTheScreen();
  });

  test.each(['removed', 'deleted'])('a post that is %s while open says so', async (status) => {
    const app = await openPost(reader, post);

    await adminFirestore.doc(`posts/${post.id}`).update({ status, title: '', body: '' });

    expect(await screen.findByText(app.t(`comments.post.unavailable.${status}`))).toBeOnTheScreen();
  });

  test('an unknown post says that it is not available', async () => {
    const app = await renderApp({ member: reader, route: ['PostDetail', { postId: createId('post') }] });

    expect(await screen.findByText(app.t('comments.post.unavailable.missing'))).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test("another member's comment appears while the post is open", async () => {
    const app = await openPost(author, post);
    await screen.findByText(app.t('comments.empty.titles.work'));

    await saveComment(reader, post, { body: BODY });

    expect(await screen.findByText(BODY)).toBeOnTheScreen();
  });

  test('an Arabic comment runs right to left in the English interface', async () => {
    const comment = await createComment(post, { body: 'Figma أداة ممتازة للتصميم' });
    await openPost(reader, post);

    expect(await screen.findByText(comment.body)).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('a removed comment reads "Removed by moderators"', async () => {
    await createComment(post, { status: 'removed', body: '' });
    const app = await openPost(reader, post);

    expect(await screen.findByText(app.t('common.removedByModerators'))).toBeOnTheScreen();
  });

  test('the comment of a deleted account reads "Former member"', async () => {
    const comment = await createComment(post, { authorId: null });
    const app = await openPost(reader, post);

    expect((await findCommentRow(comment)).getByText(app.t('members.former'))).toBeOnTheScreen();
  });

  describe('with more than one page', () => {
    let lastComment;

    beforeEach(async () => {
      // Deleted comments fill the page without rows, which a test's list would mount only in part.
      const fillers = Array.from({ length: PAGE_SIZE }, (_, index) => ({
        status: index < 10 ? 'visible' : 'deleted',
      }));
      await Promise.all(fillers.map((fields) => createComment(post, { ...fields, createdAt: new Date(0) })));
      lastComment = await createComment(post);
    });

    test('the end of the list loads the next page', async () => {
      await openPost(reader, post);

      await waitFor(() => {
        fireEvent(screen.getByTestId('post-thread'), 'endReached');
        expect(screen.getByText(lastComment.body)).toBeOnTheScreen();
      });
    });

    test('a pin shows although its comment is on a later page', async () => {
      const pinnedComment = await createComment(post, { pin: { imageIndex: 0, x: 0.5, y: 0.5, number: 1 } });
      const app = await openPost(reader, post);

      expect(await screen.findByLabelText(getPinLabel(app, pinnedComment))).toBeOnTheScreen();
    });
  });
});

describe('the composer', () => {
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
});

describe("one's own comment", () => {
  let comment;
  let app;

  beforeEach(async () => {
    comment = await createComment(post, { authorId: reader.uid });
    app = await openPost(reader, post);
    await openCommentMenu(app, reader);
  });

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

  test('it is deleted after a confirmation', async () => {
    await pressControl(app.t('common.delete'));
    await pressControl(app.t('comments.deleteConfirm'));

    await waitForTextRemoval(comment.body);
    await waitForDocument(getCommentPath(comment), { status: 'deleted' });
  });
});

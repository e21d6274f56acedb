import { blockMember } from '../../support/server/chat.js';
import { createComment, findPostAlerts, getCommentPath, saveComment } from '../../support/server/comments.js';
import { createMember, createPost, createSpace, expectRefusal, getDocument } from '../../support/index.js';

const PIN = { imageIndex: 0, x: 0.5, y: 0.5, number: 1 };

let author;
let critic;
let post;
let critique;

beforeAll(async () => {
  author = await createMember();
});

beforeEach(async () => {
  [critic, post] = await Promise.all([createMember(), createPost({ authorId: author.uid })]);
  critique = await createComment(post, { authorId: critic.uid, pin: PIN });
});

function callCommentFunction(member, name, comment, fields) {
  return member.callFunction(name, { postId: comment.postId, commentId: comment.id, ...fields });
}

describe('updatePostComment', () => {
  const editComment = (member, comment) =>
    callCommentFunction(member, 'updatePostComment', comment, { body: 'New' });

  test('an edit changes the text and keeps the pin', async () => {
    await editComment(critic, critique);

    expect(await getDocument(getCommentPath(critique))).toMatchObject({
      body: 'New',
      pin: PIN,
      editedAt: expect.anything(),
    });
  });

  test("another member's comment cannot be edited", async () => {
    await expectRefusal(editComment(author, critique), 'forbidden');
  });

  test('a removed comment cannot be rewritten', async () => {
    const removedComment = await createComment(post, { authorId: critic.uid, status: 'removed', body: '' });

    await expectRefusal(editComment(critic, removedComment), 'commentUnavailable');
  });

  test("a comment cannot be edited after a block by the post's author", async () => {
    await blockMember(author, critic);

    await expectRefusal(editComment(critic, critique), 'blocked');
  });
});

describe('deletePostComment', () => {
  const deleteComment = (member, comment) => callCommentFunction(member, 'deletePostComment', comment);

  test('deleting blanks the text and the pin', async () => {
    await deleteComment(critic, critique);

    expect(await getDocument(getCommentPath(critique))).toMatchObject({
      status: 'deleted',
      body: '',
      pin: null,
    });
  });

  test("deleting withdraws the comment's alert", async () => {
    await deleteComment(critic, await saveComment(critic, post));

    expect(await findPostAlerts(post, author)).toEqual([]);
  });

  test('a repeated create does not bring a deleted comment back', async () => {
    await deleteComment(critic, critique);

    expect(await saveComment(critic, post, { commentId: critique.id })).toMatchObject({ status: 'deleted' });
  });

  test("the post's author cannot delete another member's critique", async () => {
    await expectRefusal(deleteComment(author, critique), 'forbidden');
  });

  test('a member without Pro can delete their comment in a Pro space', async () => {
    const space = await createSpace({ proOnly: true });
    const gatedPost = await createPost({ authorId: author.uid, spaceId: space.id });
    const comment = await createComment(gatedPost, { authorId: critic.uid });

    expect(await deleteComment(critic, comment)).toMatchObject({ status: 'deleted' });
  });
});

describe('setCommentHelpful', () => {
  const setHelpful = (member, comment, isHelpful = true) =>
    callCommentFunction(member, 'setCommentHelpful', comment, { isHelpful });

  test('the mark alerts the critic', async () => {
    await setHelpful(author, critique);

    expect(await findPostAlerts(post, critic)).toMatchObject([
      { variant: 'helpful', commentId: critique.id },
    ]);
  });

  test("the mark counts toward the critic's badge and pays no XP", async () => {
    await setHelpful(author, critique);

    expect(await getDocument(`users/${critic.uid}`)).toMatchObject({
      counters: { helpfulCritiques: 1 },
      xp: 0,
    });
  });

  test('clearing the mark and setting it again neither counts nor alerts twice', async () => {
    await setHelpful(author, critique);
    const alerts = await findPostAlerts(post, critic);

    await setHelpful(author, critique, false);
    await setHelpful(author, critique);

    expect(await findPostAlerts(post, critic)).toEqual(alerts);
    expect(await getDocument(`users/${critic.uid}`)).toMatchObject({ counters: { helpfulCritiques: 1 } });
  });

  test("only the post's author sets the mark", async () => {
    await expectRefusal(setHelpful(critic, critique), 'forbidden');
  });

  test('an author cannot mark their own critique', async () => {
    await expectRefusal(setHelpful(author, await createComment(post, { authorId: author.uid })), 'forbidden');
  });

  test("a former member's critique can be marked", async () => {
    expect(await setHelpful(author, await createComment(post))).toMatchObject({ isHelpful: true });
  });
});

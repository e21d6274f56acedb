import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../../functions/shared/limits';
import { buildImage, createMember, createPost } from '../../support/app';
import { createComment, saveComment } from '../../support/server/comments';
import { findCommentRow, getPinLabel, openPost } from '../../support/screens/comments';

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

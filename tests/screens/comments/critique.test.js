import { fireEvent, screen } from '@testing-library/react-native';

import { buildImage, createMember, createPost, pressControl, waitForDocument } from '../../support/app';
import { createComment, getCommentPath } from '../../support/server/comments';
import { findCommentRow, findComposer, openPost } from '../../support/screens/comments';

let author;
let critic;

beforeAll(async () => {
  [author, critic] = await Promise.all([createMember(), createMember()]);
});

function createWork(fields) {
  return createPost({ authorId: author.uid, images: [buildImage(), buildImage()], ...fields });
}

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

import { createId, createMember, createPost, getDocument } from '../support/index.js';
import { applyAction, createReportedPost, findReports, reportPost } from '../support/server/safety.js';

test('two reports at once by one member file one', async () => {
  const [member, post] = await Promise.all([createMember(), createPost({ authorId: createId('author') })]);

  await Promise.all([reportPost(member, post), reportPost(member, post)]);

  expect(await findReports(post.id)).toHaveLength(1);
});

test('of two decisions at once, exactly one takes effect', async () => {
  const { post, report } = await createReportedPost();
  const moderators = await Promise.all([
    createMember({ role: 'moderator' }),
    createMember({ role: 'moderator' }),
  ]);

  const [dismissal, removal] = await Promise.allSettled([
    applyAction(moderators[0], report.id, 'dismiss'),
    applyAction(moderators[1], report.id, 'remove'),
  ]);

  const isRemoved = removal.status === 'fulfilled';
  expect((isRemoved ? dismissal : removal).reason.details.reason).toBe('reportSettled');
  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ status: isRemoved ? 'removed' : 'visible' });
});

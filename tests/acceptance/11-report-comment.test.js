import { screen } from '@testing-library/react-native';

import { createMember, createPost, pressControl, renderApp, waitUntil } from '../support/app';
import { createComment } from '../support/server/comments';
import { deleteAllReports, findReports } from '../support/server/safety';
import { submitReport } from '../support/screens/safety';

test('a reported comment disappears for the reporter, and opens a report in Moderation', async () => {
  await deleteAllReports();
  const [reporter, author, moderator] = await Promise.all([
    createMember({ locale: 'ar' }),
    createMember(),
    createMember({ role: 'moderator', locale: 'ar' }),
  ]);
  const post = await createPost({ authorId: reporter.uid });
  const comment = await createComment(post, { authorId: author.uid });
  const note = 'يهاجمني في كل منشور';

  const reporterApp = await renderApp({ member: reporter, route: ['PostDetail', { postId: post.id }] });
  await screen.findByText(comment.body);
  await pressControl(reporterApp.t('comments.menu', { name: author.displayName }));
  await submitReport(reporterApp, { targetType: 'comment', reason: 'abuse', note });

  expect(screen.queryByText(comment.body)).toBeNull();
  await waitUntil(async () => (await findReports(comment.id)).length === 1);

  const moderatorApp = await renderApp({ member: moderator });
  moderatorApp.openTab('Profile');
  await pressControl(new RegExp(moderatorApp.t('profile.moderation')));

  expect(await screen.findByText(comment.body)).toBeVisible();
  expect(screen.getByText(note)).toBeVisible();
  expect(screen.getByText(moderatorApp.t('safety.reasons.abuse'))).toBeVisible();
  expect(await screen.findByText(moderatorApp.t('moderation.openCount', { count: 1 }))).toBeVisible();
});

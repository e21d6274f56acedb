import { screen } from '@testing-library/react-native';

import { createMember, pressControl, pressText, renderApp, waitForDocument } from '../support/app';
import { createListedPost } from '../support/server/posts';
import { openSavedPosts } from '../support/screens/posts';

test('a free member likes and saves a public post, and finds it in Saved after a restart', async () => {
  const [member, author] = await Promise.all([createMember(), createMember()]);
  const post = await createListedPost({ authorId: author.uid, likeCount: 4 });
  const app = await renderApp({ member, route: ['Space', { spaceId: post.spaceId }] });
  await pressText(post.title);
  expect(app.getCurrentRoute().name).toBe('PostDetail');

  await pressControl(app.t('posts.actions.like'));
  await pressControl(app.t('posts.actions.save'));

  expect(screen.getByLabelText(app.t('posts.actions.like'))).toHaveTextContent(/5$/);
  await waitForDocument(`posts/${post.id}`, { likeCount: 5 });
  await waitForDocument(`saves/${member.uid}_${post.id}`);

  await app.restartApp();
  await openSavedPosts(app);

  expect(await screen.findByLabelText(post.title)).toBeOnTheScreen();
});

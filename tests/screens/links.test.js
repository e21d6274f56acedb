import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createMember, createPost, createSpace, renderApp, waitForDocument, waitUntil } from '../support/app';
import { submitSignInForm } from '../support/screens/accounts';
import { createLesson } from '../support/server/learn';

async function createLinkedPost(fields) {
  const post = await createPost({ authorId: (await createMember()).uid, ...fields });
  await waitForDocument(`postPreviews/${post.id}`);
  return { ...post, url: `mashq://post/${post.id}` };
}

test('sharing a post offers its link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const post = await createLinkedPost();
  const app = await renderApp({ member: await createMember(), route: ['PostDetail', { postId: post.id }] });
  await screen.findByText(post.body);

  fireEvent.press(screen.getByLabelText(app.t('comments.post.menu')));
  fireEvent.press(await screen.findByText(app.t('common.share')));

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(post.url) });
});

test('a link that launches the app opens its post above the tabs', async () => {
  const post = await createLinkedPost();
  const app = await renderApp({ member: await createMember(), initialUrl: post.url });
  await screen.findByText(post.body);

  app.goBack();

  expect(app.getCurrentRoute().name).toBe('Home');
});

test('a link opens its lesson while the app runs', async () => {
  const lesson = await createLesson();
  const app = await renderApp({ member: await createMember() });

  app.openUrl(`mashq://lesson/${lesson.id}`);

  expect(await screen.findByText('The lesson text')).toBeOnTheScreen();
});

test('a link opens its live session', async () => {
  const app = await renderApp({ member: await createMember(), initialUrl: 'mashq://session/palette' });

  expect(app.getCurrentRoute()).toMatchObject({ name: 'LiveSession', params: { sessionId: 'palette' } });
});

test('a link survives sign-in and a restart before it', async () => {
  const post = await createLinkedPost();
  const member = await createMember();
  const app = await renderApp({ initialUrl: post.url });
  await waitUntil(() => app.services.storage.getItem('mashq:v1:pendingLink'));
  await app.restartApp();

  await submitSignInForm(app, member);

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('a link to a gated post shows a free member the lock and not the body', async () => {
  const post = await createLinkedPost({ spaceId: (await createSpace({ proOnly: true })).id });

  const app = await renderApp({ member: await createMember(), initialUrl: post.url });

  expect(await screen.findByText(app.t('states.upgrade'))).toBeOnTheScreen();
  expect(screen.queryByText(post.body)).toBeNull();
});

test('a link cannot open a screen that is not shareable', async () => {
  const app = await renderApp({ member: await createMember(), initialUrl: 'mashq://DeleteAccount' });

  expect(app.getCurrentRoute().name).toBe('Home');
});

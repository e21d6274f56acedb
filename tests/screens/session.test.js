import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import {
  Timestamp,
  adminAuth,
  adminFirestore,
  createMember,
  createPost,
  createSpace,
  fillField,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';

async function readStoredText({ services: { storage } }) {
  return (await storage.multiGet(await storage.getAllKeys())).flat().join();
}

async function openStoredPost({ member, proOnly }) {
  const post = await createPost({
    authorId: (await createMember()).uid,
    spaceId: (await createSpace({ proOnly })).id,
  });
  await waitForDocument(`postPreviews/${post.id}`);
  const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
  await waitUntil(async () => (await readStoredText(app)).includes(post.body));
  return { app, post };
}

test('gated content leaves the phone when Pro lapses', async () => {
  const member = await createMember({ tier: 'pro' });
  const { app, post } = await openStoredPost({ member, proOnly: true });

  await adminFirestore
    .doc(`users/${member.uid}`)
    .update({ proUntil: Timestamp.fromMillis(Date.now() + 500) });

  expect(await screen.findByText(app.t('states.upgrade'))).toBeOnTheScreen();
  expect(await readStoredText(app)).not.toContain(post.body);
});

test('cached content leaves the phone when the session is revoked', async () => {
  const member = await createMember();
  const { app, post } = await openStoredPost({ member, proOnly: false });

  await adminAuth.deleteUser(member.uid);
  await app.restartApp();

  await screen.findByLabelText(app.t('accounts.password'));
  await waitUntil(async () => !(await readStoredText(app)).includes(post.body));
});

test('the app opens when every value of the account is corrupt', async () => {
  const member = await createMember();
  const { app, post } = await openStoredPost({ member, proOnly: false });
  const { storage } = app.services;
  const appKeys = (await storage.getAllKeys()).filter((key) => key.startsWith('mashq:'));
  await Promise.all(appKeys.map((key) => storage.setItem(key, '{"truncated')));

  await app.restartApp({ initialUrl: `mashq://post/${post.id}` });

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('an unsent item that cannot be read is reported to the member', async () => {
  const member = await createMember();
  const app = await renderApp({ member });
  await app.services.storage.setItem(`mashq:v1:${member.uid}:outbox:item`, '{"truncated');

  await app.restartApp();

  expect(await screen.findByText(app.t('states.unreadableOutbox'))).toBeOnTheScreen();
});

test('the app works on a phone whose storage is full', async () => {
  const post = await createPost({ authorId: (await createMember()).uid });
  const app = await renderApp({ member: await createMember() });
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  app.navigateTo('PostDetail', { postId: post.id });

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test("the phone follows a language chosen on the member's other phone", async () => {
  const member = await createMember({ locale: 'en' });
  await renderApp({ member });

  await adminFirestore.doc(`users/${member.uid}`).update({ locale: 'ar' });

  expect(await screen.findByRole('tab', { name: 'الرئيسية' })).toBeOnTheScreen();
});

test('a draft survives the reload that a change to Arabic causes', async () => {
  const member = await createMember({ locale: 'en' });
  const app = await renderApp({ member, route: ['Compose'] });
  await fillField(app.t('posts.compose.title'), 'Half a title');
  reloadAppAsync.mockClear();

  await adminFirestore.doc(`users/${member.uid}`).update({ locale: 'ar' });
  await waitUntil(() => reloadAppAsync.mock.calls.length > 0);
  await app.restartApp();
  app.navigateTo('Compose');

  expect(await screen.findByDisplayValue('Half a title')).toBeOnTheScreen();
});

test("a title without words follows its post's language, not the interface's", async () => {
  const post = await createPost({ authorId: null, title: '123 👍', lang: 'ar' });

  await renderApp({
    member: await createMember({ locale: 'en' }),
    route: ['PostDetail', { postId: post.id }],
  });

  expect(await screen.findByText(post.title)).toHaveStyle({ writingDirection: 'rtl' });
});

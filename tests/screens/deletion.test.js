import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createMember,
  createPost,
  fillField,
  getDocument,
  pressControl,
  pressText,
  renderApp,
} from '../support/app';
import { waitForDeletion } from '../support/server/deletion';

async function enterPassword({ t }, password) {
  await pressControl(t('deletion.continue'));
  await fillField(t('accounts.password'), password);
  await pressControl(t('accounts.reauthentication.submit'));
}

async function completeDeletion(app, member) {
  await enterPassword(app, member.password);
  await pressControl(app.t('deletion.confirm'));
  await screen.findByText(app.t('accounts.signIn.forgotPassword'));
  await waitForDeletion(member);
}

test('the first step says that store billing continues', async () => {
  const { t } = await renderApp({ member: await createMember(), route: ['DeleteAccount'] });

  expect(await screen.findByText(t('deletion.billing'))).toBeVisible();
});

test('a wrong password does not reach the last step', async () => {
  const app = await renderApp({ member: await createMember(), route: ['DeleteAccount'] });

  await enterPassword(app, 'not-the-password');

  await screen.findByText(app.t('refusals.passwordIncorrect'));
  expect(screen.queryByText(app.t('deletion.confirm'))).toBeNull();
});

test('a kept post shows "Former member" to others', async () => {
  const member = await createMember();
  const post = await createPost({ authorId: member.uid });
  await completeDeletion(await renderApp({ member, route: ['DeleteAccount'] }), member);

  const { t } = await renderApp({ member: await createMember(), route: ['PostDetail', { postId: post.id }] });

  await screen.findByText(post.body);
  expect(screen.getByText(t('members.former'))).toBeVisible();
});

test('the member can choose to delete their posts too', async () => {
  const member = await createMember();
  const post = await createPost({ authorId: member.uid });
  const app = await renderApp({ member, route: ['DeleteAccount'] });

  await pressText(app.t('deletion.deleteContent'));
  await completeDeletion(app, member);

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ status: 'deleted', authorId: null });
});

test('nothing of the account stays on the phone', async () => {
  const member = await createMember();
  const app = await renderApp({ member, route: ['DeleteAccount'] });
  const { storage } = app.services;

  await completeDeletion(app, member);

  await waitFor(async () => {
    const entries = await storage.multiGet(await storage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(member.uid);
  });
});

test('a suspended member can delete the account from the notice', async () => {
  const member = await createMember({ status: 'suspended' });
  const app = await renderApp({ member });

  await pressControl(app.t('deletion.title'));
  await completeDeletion(app, member);

  expect(await getDocument(`profiles/${member.uid}`)).toBeNull();
});

test('a failed request says so, and leaves the account and the last step', async () => {
  const member = await createMember();
  const app = await renderApp({ member, route: ['DeleteAccount'] });
  app.failCalls('deleteAccount');

  await enterPassword(app, member.password);
  await pressControl(app.t('deletion.confirm'));

  await screen.findByText(app.t('refusals.network'));
  expect(screen.getByText(app.t('deletion.confirm'))).toBeVisible();
  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ status: 'active' });
});

test('going back from a later step returns to the first step', async () => {
  const app = await renderApp({ member: await createMember(), route: ['DeleteAccount'] });
  await pressControl(app.t('deletion.continue'));

  app.goBack();

  expect(await screen.findByText(app.t('deletion.heading'))).toBeVisible();
});

test('opening a tab from a later step leaves the screen', async () => {
  const app = await renderApp({ member: await createMember(), route: ['DeleteAccount'] });
  await pressControl(app.t('deletion.continue'));

  app.openTab('Learn');

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Learn'));
});

test('a subscriber can open the store’s subscriptions from the first step', async () => {
  const { t } = await renderApp({ member: await createMember({ tier: 'pro' }), route: ['DeleteAccount'] });

  await pressControl(t('billing.manage'));

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions'),
  );
});

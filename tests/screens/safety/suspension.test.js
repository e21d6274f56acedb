import { screen } from '@testing-library/react-native';

import { adminFirestore, createPost, pressControl, renderApp } from '../../support/app';
import { createProMembers } from '../../support/server/chat';

let member;
let peer;
let post;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
  post = await createPost({ authorId: peer.uid });
});

describe('the suspension notice', () => {
  function setUserFields(fields) {
    return adminFirestore.doc(`users/${member.uid}`).update(fields);
  }

  test('replaces the open screen at once, and gives the reason', async () => {
    const { t } = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
    await screen.findByText(post.body);

    await setUserFields({ status: 'suspended', suspensionReason: 'abuse' });

    expect(
      await screen.findByText(t('safety.suspension.reason', { reason: t('safety.reasons.abuse') })),
    ).toBeVisible();
    expect(screen.queryByText(post.body, { includeHiddenElements: true })).toBeNull();
  });

  test('lets the member sign out', async () => {
    await setUserFields({ status: 'suspended' });
    const { t } = await renderApp({ member });

    await pressControl(t('accounts.signOut.action'));

    expect(await screen.findByText(t('accounts.signIn.forgotPassword'))).toBeVisible();
  });

  test('is replaced by the app when the member is reinstated', async () => {
    await setUserFields({ status: 'suspended' });
    const { t } = await renderApp({ member });
    await screen.findByText(t('safety.suspension.title'));

    await setUserFields({ status: 'active' });

    expect(await screen.findByText(t('tabs.Home'))).toBeVisible();
  });
});

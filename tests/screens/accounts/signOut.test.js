import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { findTabBar, submitSignInForm } from '../../support/screens/accounts';
import { createMember, pressControl, pressText, renderApp, waitForDocument } from '../../support/app';

const { t } = createI18n('en');

test('signing out with nothing unsent returns to sign-in at once', async () => {
  await renderApp({ member: await createMember(), route: ['Settings'] });
  await pressControl(t('accounts.signOut.action'));

  expect(await screen.findByLabelText(t('accounts.email'))).toBeOnTheScreen();
});

describe('signing out with an unsent item', () => {
  let app;
  let member;

  beforeEach(async () => {
    member = await createMember();
    app = await renderApp({ member, route: ['NotificationSettings'] });
    await app.goOffline();
    await pressControl(/Likes/, 'switch');
    app.navigateTo('Settings');
    await pressControl(t('accounts.signOut.action'));
    await screen.findByText(t('accounts.signOut.unsent', { count: 1 }));
  });

  test('cancelling keeps the item', async () => {
    await pressText(t('common.cancel'));
    await app.goOnline();

    await waitForDocument(`users/${member.uid}`, { notificationSettings: { like: false } });
  });

  async function switchToAnotherMember() {
    await pressControl(t('accounts.signOut.confirm'));
    await screen.findByLabelText(t('accounts.email'));
    await app.goOnline();
    await submitSignInForm(app, await createMember());
    await findTabBar(app);
  }

  test('the item does not apply to the next member', async () => {
    await switchToAnotherMember();
    app.navigateTo('NotificationSettings');

    expect(await screen.findByRole('switch', { name: /Likes/, checked: true })).toBeOnTheScreen();
  });

  test('no storage key of the previous member remains', async () => {
    await switchToAnotherMember();

    expect((await app.services.storage.getAllKeys()).filter((key) => key.includes(member.uid))).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Linking } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { countResetLinks } from '../support/server/accounts';
import { findTabBar, pressButtonOnceEnabled } from '../support/screens/accounts';
import { createMember, pressControl, pressText, renderApp, waitForDocument, waitUntil } from '../support/app';

const { t } = createI18n('en');
const { t: tArabic } = createI18n('ar');

test('Contact starts an email to the support address', async () => {
  const app = await renderApp({ member: await createMember(), route: ['Settings'] });
  await pressControl(t('settings.contact'));

  await waitUntil(() => expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${app.services.supportEmail}`));
});

test('Change password emails a link after a confirmation', async () => {
  const member = await createMember();
  await renderApp({ member, route: ['Settings'] });
  await pressButtonOnceEnabled(t('settings.password.title'));
  await pressControl(t('accounts.forgotPassword.submit'));

  await waitUntil(async () => expect(await countResetLinks(member.email)).toBe(1));
});

test('choosing Arabic reloads once and keeps the member signed in, in Arabic', async () => {
  const member = await createMember();
  const app = await renderApp({ member, route: ['Settings'] });
  reloadAppAsync.mockClear();
  await pressControl(/Language/);
  await pressControl('العربية');
  await waitUntil(() => reloadAppAsync.mock.calls.length > 0);
  await app.restartApp();

  expect(await findTabBar({ t: tArabic })).toBeOnTheScreen();
  await waitForDocument(`users/${member.uid}`, { locale: 'ar' });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the theme survives a restart', async () => {
  const app = await renderApp({ member: await createMember(), route: ['Settings'] });
  await pressControl(/Theme/);
  await pressControl(t('settings.themes.dark'));
  await screen.findByRole('button', { name: t('settings.themes.dark') });
  await app.restartApp();
  app.navigateTo('Settings');

  expect(await screen.findByRole('button', { name: t('settings.themes.dark') })).toBeOnTheScreen();
});

test('a notification type turned off offline shows as off and is sent on reconnecting', async () => {
  const member = await createMember();
  const app = await renderApp({ member, route: ['NotificationSettings'] });
  await app.goOffline();
  await pressControl(/Likes/, 'switch');

  expect(await screen.findByRole('switch', { name: /Likes/, checked: false })).toBeOnTheScreen();
  await app.goOnline();
  await waitForDocument(`users/${member.uid}`, { notificationSettings: { like: false } });
});

test.each([
  ['settings.subscription', 'Paywall'],
  ['settings.blockedUsers', 'BlockedUsers'],
  ['settings.deleteAccount', 'DeleteAccount'],
  ['legal.privacy.title', 'Legal'],
])('the row %s opens %s', async (labelKey, routeName) => {
  const app = await renderApp({ member: await createMember(), route: ['Settings'] });
  await pressText(t(labelKey));

  await waitUntil(() => expect(app.getCurrentRoute().name).toBe(routeName));
});

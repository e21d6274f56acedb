import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { countResetLinks, createEmail } from '../../support/server/accounts';
import { findTabBar, submitSignInForm } from '../../support/screens/accounts';
import { createAccount, createMember, fillField, pressControl, renderApp } from '../../support/app';

const { t } = createI18n('en');
const { t: tArabic } = createI18n('ar');

describe('signing in with a password', () => {
  test('an address with direction marks and capitals is accepted', async () => {
    const member = await createMember();
    const app = await renderApp();
    await submitSignInForm(app, { ...member, email: `\u200F${member.email.toUpperCase()} \u200E` });

    expect(await findTabBar(app)).toBeOnTheScreen();
  });

  test.each([
    ['a password with an added space', (member) => ({ ...member, password: `${member.password} ` })],
    ['an unknown address', (member) => ({ ...member, email: createEmail() })],
  ])('%s gives the one message for wrong credentials', async (_name, getCredentials) => {
    const member = await createMember();
    await submitSignInForm(await renderApp(), getCredentials(member));

    expect(await screen.findByText(t('refusals.credentialsIncorrect'))).toBeOnTheScreen();
  });

  test('offline, the retry banner shows and Retry signs in after reconnecting', async () => {
    const member = await createMember();
    const app = await renderApp();
    await app.goOffline();
    await submitSignInForm(app, member);
    await screen.findByRole('button', { name: t('accounts.signIn.submit'), busy: false });
    await app.goOnline();

    expect(screen.getByText(t('accounts.unreachable'))).toBeOnTheScreen();
    await pressControl(t('common.retry'));
    expect(await findTabBar(app)).toBeOnTheScreen();
  });

  test('the session survives a restart without a network', async () => {
    const app = await renderApp();
    await submitSignInForm(app, await createMember());
    await findTabBar(app);
    await app.goOffline();
    await app.restartApp();

    expect(await findTabBar(app)).toBeOnTheScreen();
  });

  test('the language can be switched first', async () => {
    await renderApp();
    await pressControl('العربية');

    expect(await screen.findByRole('button', { name: tArabic('accounts.signIn.submit') })).toBeOnTheScreen();
  });
});

describe('forgot password', () => {
  async function requestResetLink(email) {
    await renderApp();
    await fillField(t('accounts.email'), email);
    await pressControl(t('accounts.signIn.forgotPassword'));
    await pressControl(t('accounts.forgotPassword.submit'));
    return screen.findByText(t('accounts.forgotPassword.sentTitle'));
  }

  test('sends a link to the address typed at sign-in', async () => {
    const { email } = await createAccount();
    await requestResetLink(email);

    expect(await countResetLinks(email)).toBe(1);
  });

  test('a mistyped address can be corrected afterwards', async () => {
    const email = createEmail();
    await requestResetLink(email);
    await pressControl(t('accounts.forgotPassword.changeEmail'));

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
  });

  test('answers an unknown address in the same way', async () => {
    expect(await requestResetLink(createEmail())).toBeOnTheScreen();
  });
});

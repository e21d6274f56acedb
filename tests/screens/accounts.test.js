import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Linking } from 'react-native';

import { PROJECT_ID } from '../../dev/emulators/suiteEnvironment.mjs';
import { hashText } from '../../functions/accounts/hashText';
import { SIGN_IN_CODE_RESEND_DELAY_MS } from '../../functions/shared/accountFields';
import { createI18n } from '../../i18n/createI18n';
import { createEmail, getSentCode, getIncorrectCode } from '../support/accounts';
import { findTabBar, pressButtonOnceEnabled, submitSignInForm } from '../support/accountsScreens';
import {
  adminAuth,
  adminFirestore,
  createAccount,
  createMember,
  fillField,
  getDocument,
  getSentEmails,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import { EMULATOR_HOSTS } from '../support/clients';

const { t } = createI18n('en');
const { t: tArabic } = createI18n('ar');

async function openCodeScreen(email) {
  const app = await renderApp();
  await fillField(t('accounts.email'), email);
  await pressControl(t('accounts.code.request'));
  await screen.findByLabelText(t('accounts.code.label'));
  return { app, code: getSentCode(email) };
}

async function countResetLinks(email) {
  const response = await fetch(`http://${EMULATOR_HOSTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.filter((link) => link.email === email).length;
}

describe('signing up', () => {
  test('a newcomer signs up in Arabic and reaches Home as a free member', async () => {
    const email = createEmail();
    const app = await renderApp({ locale: 'ar' });

    await pressControl(tArabic('accounts.signIn.signUp'));
    await fillField(tArabic('accounts.email'), email);
    await fillField(tArabic('accounts.password'), 'a long password');
    await pressControl(tArabic('accounts.signUp.submit'));
    await pressControl(tArabic('accounts.onboarding.next'));
    await fillField(tArabic('accounts.displayName'), 'ليلى حداد');
    await pressControl(tArabic('accounts.onboarding.agreement'), 'checkbox');
    await pressControl(tArabic('accounts.onboarding.submit'));
    await findTabBar(app);

    const { uid } = await adminAuth.getUserByEmail(email);
    expect(app.getCurrentRoute().name).toBe('Home');
    expect(await getDocument(`users/${uid}`)).toMatchObject({
      displayName: 'ليلى حداد',
      locale: 'ar',
      tier: 'free',
    });
  });

  test('a malformed address and a short password each show their error', async () => {
    await renderApp({ route: ['SignUp', { email: 'layla' }] });
    await fillField(t('accounts.password'), 'short');
    await pressControl(t('accounts.signUp.submit'));

    expect(await screen.findByText(t('accounts.errors.email'))).toBeOnTheScreen();
    expect(screen.getByText(t('accounts.errors.newPassword', { min: 8 }))).toBeOnTheScreen();
  });

  test('an address that has an account is refused under the form', async () => {
    const { email } = await createAccount();
    await renderApp({ route: ['SignUp', { email }] });
    await fillField(t('accounts.password'), 'a long password');
    await pressControl(t('accounts.signUp.submit'));

    expect(await screen.findByText(t('refusals.emailInUse'))).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  test('the account is not registered until the terms are accepted', async () => {
    const app = await renderApp({ member: await createAccount(), route: ['OnboardingName'] });
    await fillField(t('accounts.displayName'), 'Layla');
    await pressControl(t('accounts.onboarding.submit'));

    expect(await screen.findByText(t('accounts.errors.terms'))).toBeOnTheScreen();
    expect(app.getCallCount('registerMember')).toBe(0);
  });

  test('the terms open from it and ban abuse', async () => {
    await renderApp({ member: await createAccount(), route: ['OnboardingName'] });
    await pressControl(t('legal.terms.title'));

    expect(await screen.findByText(/no tolerance for abuse or objectionable content/)).toBeOnTheScreen();
  });

  test('it resumes in the chosen language after the reload', async () => {
    const app = await renderApp({ member: await createAccount() });
    await pressControl('العربية', 'radio');
    await screen.findByText(tArabic('accounts.onboarding.languageTitle'));
    await app.restartApp();

    expect(await screen.findByRole('radio', { name: 'العربية', checked: true })).toBeOnTheScreen();
  });
});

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

describe('signing in with a code', () => {
  test('a code pasted in Persian digits with a space signs in', async () => {
    const { app, code } = await openCodeScreen((await createMember()).email);
    const persianCode = code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
    await fillField(t('accounts.code.label'), `${persianCode.slice(0, 3)} ${persianCode.slice(3)}`);

    expect(await findTabBar(app)).toBeOnTheScreen();
  });

  test('a new address continues to onboarding', async () => {
    const { code } = await openCodeScreen(createEmail());
    await fillField(t('accounts.code.label'), code);

    expect(await screen.findByText(t('accounts.onboarding.languageTitle'))).toBeOnTheScreen();
  });

  test('a wrong code shows its error under the form', async () => {
    const { code } = await openCodeScreen(createEmail());
    await fillField(t('accounts.code.label'), getIncorrectCode(code));

    expect(await screen.findByText(t('refusals.codeIncorrect'))).toBeOnTheScreen();
  });

  test('the right code pasted after a wrong one replaces it', async () => {
    const { app, code } = await openCodeScreen((await createMember()).email);
    await fillField(t('accounts.code.label'), getIncorrectCode(code));
    await screen.findByText(t('refusals.codeIncorrect'));
    await fillField(t('accounts.code.label'), `${getIncorrectCode(code)}${code}`);

    expect(await findTabBar(app)).toBeOnTheScreen();
  });

  test('a new code can be requested after the wait', async () => {
    const email = createEmail();
    await openCodeScreen(email);
    await adminFirestore.doc(`signInCodes/${hashText(email)}`).update({ resendAt: new Date(0) });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + SIGN_IN_CODE_RESEND_DELAY_MS);
    await screen.findByText(t('accounts.code.resend')).finally(() => clock.mockRestore());
    await pressControl(t('accounts.code.resend'));

    await waitUntil(() => getSentEmails(email).length === 2);
  });

  test('a member whose password was revoked is told, and gets a reset link', async () => {
    const { email } = await createMember({ emailVerified: false });
    const { app, code } = await openCodeScreen(email);
    await fillField(t('accounts.code.label'), code);
    await pressControl(t('accounts.passwordRevoked.reset'));
    await findTabBar(app);

    expect(await countResetLinks(email)).toBe(1);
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

  test('answers an unknown address in the same way', async () => {
    expect(await requestResetLink(createEmail())).toBeOnTheScreen();
  });
});

describe('confirming identity', () => {
  async function openReauthentication() {
    const member = await createMember({ emailVerified: false });
    await renderApp({ member, route: ['DeleteAccount'] });
    await pressControl(t('deletion.continue'));
    return member;
  }

  test('a wrong password is refused', async () => {
    await openReauthentication();
    await fillField(t('accounts.password'), 'not the password');
    await pressControl(t('accounts.reauthentication.submit'));

    expect(await screen.findByText(t('refusals.credentialsIncorrect'))).toBeOnTheScreen();
  });

  test('an emailed code confirms it without ending the session', async () => {
    const member = await openReauthentication();
    await pressControl(t('accounts.code.request'));
    await screen.findByLabelText(t('accounts.code.label'));
    await fillField(t('accounts.code.label'), getSentCode(member.email));

    expect(await screen.findByText(t('deletion.confirmTitle'))).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('Contact starts an email to the support address', async () => {
    const app = await renderApp({ member: await createMember(), route: ['Settings'] });
    await pressControl(t('settings.contact'));

    await waitUntil(() =>
      expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${app.services.supportEmail}`),
    );
  });

  test('Change password emails a link after a confirmation', async () => {
    const member = await createMember();
    await renderApp({ member, route: ['Settings'] });
    await pressButtonOnceEnabled(t('settings.password.title'));
    await pressControl(t('accounts.forgotPassword.submit'));

    await waitUntil(async () => (await countResetLinks(member.email)) === 1);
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

    await waitUntil(() => app.getCurrentRoute().name === routeName);
  });
});

describe('signing out', () => {
  test('with nothing unsent it returns to sign-in at once', async () => {
    await renderApp({ member: await createMember(), route: ['Settings'] });
    await pressControl(t('accounts.signOut.action'));

    expect(await screen.findByLabelText(t('accounts.email'))).toBeOnTheScreen();
  });

  describe('with an unsent item', () => {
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

    test('the next member inherits nothing of it', async () => {
      await pressControl(t('accounts.signOut.confirm'));
      await screen.findByLabelText(t('accounts.email'));
      await app.goOnline();
      await submitSignInForm(app, await createMember());
      await waitUntil(() => app.getCurrentRoute()?.name === 'Home');
      app.navigateTo('NotificationSettings');

      expect(await screen.findByRole('switch', { name: /Likes/, checked: true })).toBeOnTheScreen();
      expect((await app.services.storage.getAllKeys()).filter((key) => key.includes(member.uid))).toEqual([]);
    });
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { createEmail } from '../../support/server/accounts';
import { findTabBar } from '../../support/screens/accounts';
import { adminAuth, createAccount, fillField, getDocument, pressControl, renderApp } from '../../support/app';

const { t } = createI18n('en');
const { t: tArabic } = createI18n('ar');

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

  test('going back with a typed address asks first', async () => {
    const app = await renderApp({ route: ['SignUp'] });
    await fillField(t('accounts.email'), 'layla@example.com');

    app.goBack();

    await screen.findByText(t('accounts.leaveForm.title'));
    expect(app.getCurrentRoute().name).toBe('SignUp');
  });

  test('going back with only the address from sign-in does not ask', async () => {
    const app = await renderApp({ route: ['SignUp', { email: 'layla@example.com' }] });
    await screen.findByDisplayValue('layla@example.com');

    app.goBack();

    await waitFor(() => expect(app.getCurrentRoute().name).toBe('SignIn'));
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

  test('a typed name is discarded only after a confirmation', async () => {
    const app = await renderApp({ member: await createAccount(), route: ['OnboardingName'] });
    await fillField(t('accounts.displayName'), 'Layla');

    app.goBack();
    await pressControl(t('accounts.leaveForm.confirm'));

    await waitFor(() => expect(app.getCurrentRoute().name).toBe('OnboardingLanguage'));
  });

  test('it resumes in the chosen language after the reload', async () => {
    const app = await renderApp({ member: await createAccount() });
    await pressControl('العربية', 'radio');
    await screen.findByText(tArabic('accounts.onboarding.languageTitle'));
    await app.restartApp();

    expect(await screen.findByRole('radio', { name: 'العربية', checked: true })).toBeOnTheScreen();
  });
});

function createEmail(locale) {
  return `layla.${locale}${Date.now() % 100_000}@example.com`;
}

async function submitCredentials({ t, fillField, pressElement }) {
  await fillField(t('accounts.email'), 'layla@example.com');
  await fillField(t('accounts.password'), 'not-the-password');
  await pressElement(t('accounts.signIn.submit'));
}

/** Asks for a code on the sign-in screen, and returns it. */
async function requestCode({ t, fillField, pressElement, waitForEmail }, email) {
  await fillField(t('accounts.email'), email);
  await pressElement(t('accounts.code.request'));
  return (await waitForEmail(email)).text.match(/\d{6}/)[0];
}

export default [
  { name: 'sign-in', member: null },
  {
    name: 'sign-in-invalid',
    member: null,
    act: ({ t, pressElement }) => pressElement(t('accounts.signIn.submit')),
  },
  { name: 'sign-in-refused', member: null, act: submitCredentials },
  { name: 'sign-in-offline', member: null, state: 'offline', act: submitCredentials },
  { name: 'sign-up', member: null, route: 'SignUp' },
  {
    name: 'sign-up-leaving',
    member: null,
    route: 'SignUp',
    async act({ t, fillField, pressElement }) {
      await fillField(t('accounts.email'), 'layla@example.com');
      await pressElement(t('common.back'));
    },
  },
  {
    name: 'code',
    member: null,
    async act(context) {
      const code = await requestCode(context, createEmail(context.locale));
      await context.fillField(context.t('accounts.code.label'), code.slice(0, 4));
    },
  },
  {
    name: 'code-incorrect',
    member: null,
    async act(context) {
      const code = await requestCode(context, createEmail(context.locale));
      await context.fillField(context.t('accounts.code.label'), code === '048217' ? '048218' : '048217');
    },
  },
  {
    name: 'password-revoked',
    member: null,
    async act(context) {
      const { email } = await context.auth.createUser({
        email: createEmail(context.locale),
        password: 'unconfirmed',
      });
      await context.fillField(context.t('accounts.code.label'), await requestCode(context, email));
      await context.findElement(context.t('accounts.passwordRevoked.skip')).waitFor();
    },
  },
  { name: 'forgot-password', member: null, route: 'ForgotPassword' },
  {
    name: 'forgot-password-sent',
    member: null,
    route: ['ForgotPassword', { email: 'layla@example.com' }],
    act: ({ t, pressElement }) => pressElement(t('accounts.forgotPassword.submit')),
  },
  { name: 'onboarding-language', member: 'unregistered' },
  { name: 'onboarding-name', member: 'unregistered', route: 'OnboardingName' },
  {
    name: 'onboarding-name-filled',
    member: 'unregistered',
    route: 'OnboardingName',
    async act({ t, locale, fillField, pressElement }) {
      await fillField(t('accounts.displayName'), locale === 'ar' ? 'ليلى حداد' : 'Layla Haddad');
      await pressElement(t('accounts.onboarding.agreement'));
    },
  },
  { name: 'onboarding-name-offline', member: 'unregistered', route: 'OnboardingName', state: 'offline' },
  {
    name: 'onboarding-name-invalid',
    member: 'unregistered',
    route: 'OnboardingName',
    act: ({ t, pressElement }) => pressElement(t('accounts.onboarding.submit')),
  },
  { name: 'terms', member: null, route: ['Legal', { document: 'terms' }] },
  { name: 'privacy', member: null, route: ['Legal', { document: 'privacy' }] },
];

import { screen } from '@testing-library/react-native';

import { hashText } from '../../../functions/accounts/hashText';
import { SIGN_IN_CODE_RESEND_DELAY_MS } from '../../../functions/shared/accountFields';
import { createI18n } from '../../../i18n/createI18n';
import { countResetLinks, createEmail, getSentCode, getIncorrectCode } from '../../support/server/accounts';
import { findTabBar } from '../../support/screens/accounts';
import {
  adminFirestore,
  createMember,
  fillField,
  getSentEmails,
  pressControl,
  renderApp,
  waitUntil,
} from '../../support/app';

const { t } = createI18n('en');

async function openCodeScreen(email) {
  const app = await renderApp();
  await fillField(t('accounts.email'), email);
  await pressControl(t('accounts.code.request'));
  await screen.findByLabelText(t('accounts.code.label'));
  return { app, code: getSentCode(email) };
}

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

test('a new code can be requested after the resend delay', async () => {
  const email = createEmail();
  await openCodeScreen(email);
  await adminFirestore.doc(`signInCodes/${hashText(email)}`).update({ resendAt: new Date(0) });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + SIGN_IN_CODE_RESEND_DELAY_MS);
  await screen.findByText(t('accounts.code.resend')).finally(() => clock.mockRestore());
  await pressControl(t('accounts.code.resend'));

  await waitUntil(() => expect(getSentEmails(email)).toHaveLength(2));
});

test('a member whose password was revoked is told, and gets a reset link', async () => {
  const { email } = await createMember({ emailVerified: false });
  const { app, code } = await openCodeScreen(email);
  await fillField(t('accounts.code.label'), code);
  await pressControl(t('accounts.passwordRevoked.reset'));
  await findTabBar(app);

  expect(await countResetLinks(email)).toBe(1);
});

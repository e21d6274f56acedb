import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { getSentCode } from '../../support/server/accounts';
import { createMember, fillField, pressControl, renderApp } from '../../support/app';

const { t } = createI18n('en');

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

  expect(await screen.findByText(t('refusals.passwordIncorrect'))).toBeOnTheScreen();
});

test('an emailed code reauthenticates without ending the session', async () => {
  const member = await openReauthentication();
  await pressControl(t('accounts.code.request'));
  await screen.findByLabelText(t('accounts.code.label'));
  await fillField(t('accounts.code.label'), getSentCode(member.email));

  expect(await screen.findByText(t('deletion.confirmTitle'))).toBeOnTheScreen();
});

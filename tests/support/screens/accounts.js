import { screen } from '@testing-library/react-native';

import { createMember, fillField, pressControl, renderApp } from '../app';

export async function pressButtonOnceEnabled(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
}

export async function submitSignInForm({ t }, { email, password }) {
  await fillField(t('accounts.email'), email);
  await fillField(t('accounts.password'), password);
  await pressControl(t('accounts.signIn.submit'));
}

export function findTabBar({ t }) {
  return screen.findByRole('tab', { name: t('tabs.Profile') });
}

export async function openOwnProfile(fields) {
  const member = await createMember(fields);
  const app = await renderApp({ member });
  app.openTab('Profile');
  await screen.findByText(member.displayName);
  return { app, member };
}

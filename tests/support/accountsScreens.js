import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled control with `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignInForm({ t }, { email, password }) {
  await fillField(t('accounts.email'), email);
  await fillField(t('accounts.password'), password);
  await pressControl(t('accounts.signIn.submit'));
}

export function findTabBar({ t }) {
  return screen.findByRole('tab', { name: t('tabs.Profile') });
}

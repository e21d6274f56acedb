import { fireEvent, screen } from '@testing-library/react-native';

import { waitUntil } from './waitUntil';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function signOutThroughSettings(app) {
  app.navigateTo('Settings');
  await pressButton(app.t('accounts.signOut.action'));
  await waitUntil(() => app.getFirebase().auth.currentUser === null);
}

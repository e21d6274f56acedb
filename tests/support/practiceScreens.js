import { pressControl, waitUntil } from './app';

export async function signOutThroughSettings(app) {
  app.navigateTo('Settings');
  await pressControl(app.t('accounts.signOut.action'));
  await waitUntil(() => app.getFirebase().auth.currentUser === null);
}

import { createMember, pressControl, renderApp, waitUntil } from '../app';

export async function openSession(session, { member, ...options } = {}) {
  const route = ['LiveSession', { sessionId: session.id }];
  return renderApp({ member: member ?? (await createMember()), route, ...options });
}

export function waitForReminders(app, expectedRequests) {
  return waitUntil(() =>
    expect(app.notifications.system.getScheduledRequests()).toMatchObject(expectedRequests),
  );
}

export async function signOutThroughSettings(app) {
  app.navigateTo('Settings');
  await pressControl(app.t('accounts.signOut.action'));
  await waitUntil(() => app.getFirebase().auth.currentUser === null);
}

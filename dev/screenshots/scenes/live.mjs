function getSessionRoute(sessionId) {
  return ['LiveSession', { sessionId }];
}

async function deleteSessions({ firestore, waitForTriggers }) {
  await firestore.recursiveDelete(firestore.collection('liveSessions'));
  await waitForTriggers();
}

export default [
  { name: 'tab', route: 'Live' },
  { name: 'tab-recordings', member: 'free', route: 'Live', act: ({ scrollBy }) => scrollBy(2000) },
  { name: 'tab-reminders-denied', route: 'Live', notifications: { permission: 'denied' } },
  { name: 'tab-loading', route: 'Live', state: 'loading' },
  { name: 'tab-error', route: 'Live', state: 'error' },
  { name: 'tab-offline', route: 'Live', state: 'offline' },
  { name: 'session-live', route: getSessionRoute('hierarchy-clinic') },
  { name: 'session-going', route: getSessionRoute('portfolio-critique') },
  { name: 'session-locked', member: 'free', route: getSessionRoute('portfolio-critique') },
  { name: 'session-recording', route: getSessionRoute('building-a-palette') },
  { name: 'session-no-recording', route: getSessionRoute('pairing-scripts') },
  { name: 'session-gone', route: getSessionRoute('cancelled') },
  { name: 'session-loading', route: getSessionRoute('portfolio-critique'), state: 'loading' },
  { name: 'session-error', route: getSessionRoute('portfolio-critique'), state: 'error' },
  { name: 'session-offline', route: getSessionRoute('portfolio-critique'), state: 'offline' },
  { name: 'tab-empty', route: 'Live', prepare: deleteSessions },
];

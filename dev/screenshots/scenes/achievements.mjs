/** Changes the member's document from `before` to `after` while the app shows it. */
function createCelebrationScene({ name, member, before, after }) {
  return {
    name,
    member,
    route: 'Profile',
    prepare: ({ firestore }) => firestore.doc(`users/${member}`).update(before),
    async act({ page, firestore }) {
      // Dropping long timers keeps the celebration on screen for every variant.
      await page.evaluate(() => {
        const startTimer = window.setTimeout;
        window.setTimeout = (callback, delayMs) => (delayMs > 1500 ? 0 : startTimer(callback, delayMs));
      });
      await firestore.doc(`users/${member}`).update(after);
    },
  };
}

export default [
  { name: 'badges', route: 'Badges' },
  { name: 'badges-free', member: 'free', route: 'Badges' },
  { name: 'badges-of-member', route: ['Badges', { userId: 'yousef' }] },
  { name: 'badges-empty', route: ['Badges', { userId: 'newcomer' }] },
  { name: 'badges-loading', route: 'Badges', state: 'loading' },
  { name: 'badges-error', route: 'Badges', state: 'error' },
  { name: 'badges-offline', route: 'Badges', state: 'offlineUncached' },
  createCelebrationScene({
    name: 'celebration-xp',
    member: 'omar',
    before: { xp: 1150, level: 4 },
    after: { xp: 1170, level: 4 },
  }),
  createCelebrationScene({
    name: 'celebration-level',
    member: 'noor',
    before: { xp: 380, level: 2 },
    after: { xp: 400, level: 3 },
  }),
  createCelebrationScene({
    name: 'celebration-badge',
    member: 'maya',
    before: { badgeIds: ['first-post'] },
    after: { badgeIds: ['first-post', 'five-challenges'] },
  }),
];

const LAYLA_ROUTE = ['Member', { userId: 'layla' }];

export default [
  { name: 'own', route: 'Profile' },
  { name: 'own-saved', route: 'Profile', act: ({ t, pressElement }) => pressElement(t('profile.saved')) },
  { name: 'own-newcomer', member: 'newcomer', route: 'Profile' },
  { name: 'own-lapsed', member: 'lapsed', route: 'Profile' },
  { name: 'own-long-name', member: 'longName', route: 'Profile' },
  { name: 'own-moderator', member: 'moderator', route: 'Profile' },
  { name: 'own-loading', route: 'Profile', state: 'loading' },
  { name: 'own-error', route: 'Profile', state: 'error' },
  { name: 'own-offline', route: 'Profile', state: 'offline' },
  { name: 'member', route: LAYLA_ROUTE },
  { name: 'member-menu', route: LAYLA_ROUTE, act: ({ t, pressElement }) => pressElement(t('common.more')) },
  { name: 'member-mentor', member: 'free', route: ['Member', { userId: 'mentor' }] },
  { name: 'member-loading', route: LAYLA_ROUTE, state: 'loading' },
  { name: 'member-error', route: LAYLA_ROUTE, state: 'error' },
  { name: 'member-offline', route: LAYLA_ROUTE, state: 'offlineUncached' },
  { name: 'member-unavailable', route: ['Member', { userId: 'deleted-member' }] },
  {
    name: 'member-blocked',
    member: 'adam',
    route: ['Member', { userId: 'suspended' }],
    prepare: ({ firestore }) =>
      firestore
        .doc('blocks/adam_suspended')
        .set({ blockerId: 'adam', blockedId: 'suspended', createdAt: new Date() }),
  },
  { name: 'edit', member: 'yousef', route: 'EditProfile' },
  { name: 'edit-offline', route: 'EditProfile', state: 'offline' },
  {
    name: 'edit-discard',
    route: 'EditProfile',
    async act({ t, fillField, pressElement }) {
      await fillField(t('accounts.displayName'), 'سارة');
      await pressElement(t('common.close'));
    },
  },
];

export default [
  { name: 'settings', route: 'Settings' },
  { name: 'settings-end', member: 'lapsed', route: 'Settings', act: ({ scrollBy }) => scrollBy(2000) },
  { name: 'language', route: 'Settings', act: ({ t, pressElement }) => pressElement(t('settings.language')) },
  { name: 'theme', route: 'Settings', act: ({ t, pressElement }) => pressElement(t('settings.theme')) },
  {
    name: 'password',
    route: 'Settings',
    act: ({ t, pressElement }) => pressElement(t('settings.password.title')),
  },
  { name: 'notifications', route: 'NotificationSettings', notifications: { permission: 'granted' } },
  { name: 'notifications-denied', route: 'NotificationSettings', notifications: { permission: 'denied' } },
  {
    name: 'sign-out-unsent',
    route: 'NotificationSettings',
    state: 'offline',
    async act({ t, navigateTo, pressElement }) {
      await pressElement(t('settings.notifications.labels.like'));
      await navigateTo('Settings');
      await pressElement(t('accounts.signOut.action'));
    },
  },
];

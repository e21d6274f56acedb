export default [
  { name: 'list', route: 'Alerts' },
  { name: 'list-earlier', route: 'Alerts', act: ({ scrollBy }) => scrollBy(1000) },
  { name: 'notifications-off', route: 'Alerts', notifications: { permission: 'denied' } },
  { name: 'moderator', member: 'moderator', route: 'Alerts' },
  { name: 'empty', member: 'newcomer', route: 'Alerts' },
  { name: 'loading', route: 'Alerts', state: 'loading' },
  { name: 'error', route: 'Alerts', state: 'error' },
  { name: 'offline', route: 'Alerts', state: 'offline' },
  {
    name: 'all-read',
    member: 'layla',
    route: 'Alerts',
    act: ({ pressElement, t }) => pressElement(t('alerts.markAllRead')),
  },
];

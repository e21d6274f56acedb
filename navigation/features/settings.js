import NotificationSettingsScreen from '../../pages/settings/NotificationSettingsScreen';
import SettingsScreen from '../../pages/settings/SettingsScreen';

export default {
  routes: [
    { name: 'Settings', component: SettingsScreen },
    { name: 'NotificationSettings', component: NotificationSettingsScreen },
  ],
};

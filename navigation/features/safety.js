import SafetyProvider from '../../components/safety/SafetyProvider';
import BlockedUsersScreen from '../../pages/safety/BlockedUsersScreen';
import ModerationScreen from '../../pages/safety/ModerationScreen';
import RestrictedAccountScreen from '../../pages/safety/RestrictedAccountScreen';

export default {
  routes: [
    { name: 'RestrictedAccount', component: RestrictedAccountScreen, statuses: ['restricted'] },
    { name: 'Moderation', component: ModerationScreen },
    { name: 'BlockedUsers', component: BlockedUsersScreen },
  ],
  Provider: SafetyProvider,
};

import DeleteAccountScreen from '../../pages/deletion/DeleteAccountScreen';

export default {
  routes: [{ name: 'DeleteAccount', component: DeleteAccountScreen, statuses: ['active', 'restricted'] }],
};

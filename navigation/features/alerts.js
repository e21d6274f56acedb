import AlertEffects from '../../components/alerts/AlertEffects';
import AlertsScreen from '../../pages/alerts/AlertsScreen';

export default {
  routes: [{ name: 'Alerts', component: AlertsScreen }],
  Overlay: AlertEffects,
};

import SubscriptionRenewal from '../../components/billing/SubscriptionRenewal';
import PaywallScreen from '../../pages/billing/PaywallScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  routes: [{ name: 'Paywall', component: PaywallScreen, options: MODAL_OPTIONS }],
  Overlay: SubscriptionRenewal,
};

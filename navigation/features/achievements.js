import CelebrationOverlay from '../../components/achievements/CelebrationOverlay';
import BadgesScreen from '../../pages/achievements/BadgesScreen';

export default {
  routes: [{ name: 'Badges', component: BadgesScreen }],
  Overlay: CelebrationOverlay,
};

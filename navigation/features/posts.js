import ComposeScreen from '../../pages/posts/ComposeScreen';
import HomeScreen from '../../pages/posts/HomeScreen';
import SpaceScreen from '../../pages/posts/SpaceScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  tab: { name: 'Home', component: HomeScreen },
  routes: [
    { name: 'Space', component: SpaceScreen },
    { name: 'Compose', component: ComposeScreen, options: MODAL_OPTIONS },
  ],
};

import AddVersionScreen from '../../pages/comments/AddVersionScreen';
import CompareVersionsScreen from '../../pages/comments/CompareVersionsScreen';
import PostDetailScreen from '../../pages/comments/PostDetailScreen';
import { MODAL_OPTIONS } from '../screenLayout';

// From iOS 26 a swipe anywhere goes back, which would take the drags meant for images and the slider.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export default {
  routes: [
    { name: 'PostDetail', component: PostDetailScreen, options: EDGE_SWIPE_OPTIONS },
    { name: 'CompareVersions', component: CompareVersionsScreen, options: EDGE_SWIPE_OPTIONS },
    { name: 'AddVersion', component: AddVersionScreen, options: MODAL_OPTIONS },
  ],
};

import RefusedCommentNotice from '../../components/comments/RefusedCommentNotice';
import AddVersionScreen from '../../pages/comments/AddVersionScreen';
import CompareVersionsScreen from '../../pages/comments/CompareVersionsScreen';
import PostDetailScreen from '../../pages/comments/PostDetailScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  routes: [
    { name: 'PostDetail', component: PostDetailScreen },
    { name: 'CompareVersions', component: CompareVersionsScreen },
    { name: 'AddVersion', component: AddVersionScreen, options: MODAL_OPTIONS },
  ],
  Overlay: RefusedCommentNotice,
};

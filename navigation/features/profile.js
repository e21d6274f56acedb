import EditProfileScreen from '../../pages/profile/EditProfileScreen';
import MemberScreen from '../../pages/profile/MemberScreen';
import ProfileScreen from '../../pages/profile/ProfileScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  tab: { name: 'Profile', component: ProfileScreen },
  routes: [
    { name: 'Member', component: MemberScreen },
    { name: 'EditProfile', component: EditProfileScreen, options: MODAL_OPTIONS },
  ],
};

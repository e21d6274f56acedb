import ChatTabBadge from '../../components/chat/ChatTabBadge';
import AddMembersScreen from '../../pages/chat/AddMembersScreen';
import ConversationListScreen from '../../pages/chat/ConversationListScreen';
import ConversationScreen from '../../pages/chat/ConversationScreen';
import GroupDetailsScreen from '../../pages/chat/GroupDetailsScreen';
import NewChatScreen from '../../pages/chat/NewChatScreen';
import NewGroupScreen from '../../pages/chat/NewGroupScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  tab: { name: 'Chat', component: ConversationListScreen, Badge: ChatTabBadge },
  routes: [
    { name: 'Conversation', component: ConversationScreen },
    { name: 'GroupDetails', component: GroupDetailsScreen },
    { name: 'NewChat', component: NewChatScreen, options: MODAL_OPTIONS },
    { name: 'NewGroup', component: NewGroupScreen, options: MODAL_OPTIONS },
    { name: 'AddMembers', component: AddMembersScreen, options: MODAL_OPTIONS },
  ],
};

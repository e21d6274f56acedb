import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useConversationActions } from '../../hooks/chat/useConversationActions';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useOverlays } from '../../hooks/useOverlays';
import { getPeerId } from '../../utils/chat/conversationSummary';
import IconButton from '../ui/IconButton';

export default function ConversationMenuButton({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid } = useAccount();
  const { showActions } = useOverlays();
  const getSafetyActions = useSafetyActions();
  const { muteAction, leaveAction } = useConversationActions(conversation.id);

  function getGroupActions() {
    const detailsAction = {
      label: t('chat.groupDetails'),
      icon: 'people-outline',
      onPress: () => navigation.navigate('GroupDetails', { conversationId: conversation.id }),
    };
    return [detailsAction, muteAction, leaveAction];
  }

  function getPeerActions() {
    const peerId = getPeerId(conversation, uid);
    const safetyActions = peerId
      ? getSafetyActions({ targetType: 'user', targetId: peerId, authorId: peerId })
      : [];
    return [muteAction, ...safetyActions];
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      color="secondary"
      label={t('common.more')}
      onPress={() =>
        showActions({ actions: conversation.type === 'group' ? getGroupActions() : getPeerActions() })
      }
    />
  );
}

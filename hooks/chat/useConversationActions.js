import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { leaveGroup, setConversationMuted } from '../../services/chat/conversations';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';

/** Returns `muteAction` and `leaveAction`, which suit both showActions and ListRow. */
export function useConversationActions(conversationId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { functions } = useServices().firebase;
  const account = useAccount();
  const { confirmAction, showToast } = useOverlays();
  const isMuted = useMember().mutedConversationIds?.includes(conversationId) ?? false;

  const { runAction: toggleMuted } = useAction(async () => {
    await setConversationMuted(functions, { conversationId, isMuted: !isMuted });
    showToast(t(isMuted ? 'chat.unmutedToast' : 'chat.mutedToast'));
  });

  const { runAction: confirmAndLeave } = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('chat.leaveTitle'),
      message: t('chat.leaveMessage'),
      confirmLabel: t('chat.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await leaveGroup(functions, account, conversationId);
    navigation.popTo('Tabs', { screen: 'Chat', params: { leftConversationId: conversationId } });
  });

  return {
    muteAction: {
      label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: toggleMuted,
    },
    leaveAction: {
      label: t('chat.leave'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: confirmAndLeave,
    },
  };
}

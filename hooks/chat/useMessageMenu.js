import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { deleteMessage } from '../../services/chat/messages';
import { playTapHaptic } from '../../services/device/haptics';
import { openWebLink } from '../../services/device/openWebLink';
import { splitLinks } from '../../utils/chat/links';
import { isUnsent } from '../../utils/chat/outgoingMessages';
import { useSafetyActions } from '../safety/useSafetyActions';
import { getRefusalMessage, useOverlays } from '../useOverlays';

/** Returns the function that opens the menu of `message`. */
export function useMessageMenu(message) {
  const { t } = useTranslation();
  const { uid, outbox } = useAccount();
  const { functions } = useServices().firebase;
  const { formatDay, formatTime } = useLocale();
  const { showActions, confirmAction, showToast, showError } = useOverlays();
  const getSafetyActions = useSafetyActions();
  const { id, conversationId, senderId, status, text, createdAt } = message;

  async function copyText() {
    await setStringAsync(text);
    showToast(t('chat.copied'));
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmAction({
      title: t('chat.deleteTitle'),
      message: t(isUnsent(message) ? 'chat.discardMessage' : 'chat.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    // The message may have been delivered while the confirmation was open.
    if (outbox.store.getState().items.some((item) => item.id === id)) {
      outbox.discardItem(id);
    } else {
      await deleteMessage(functions, message).catch(showError);
    }
  }

  function getOwnActions() {
    return [
      (status === 'failed' || status === 'refused') && {
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => outbox.retryItem(id),
      },
      { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmAndDelete },
    ];
  }

  return function showMessageMenu() {
    // A screen reader cannot reach a link inside the bubble.
    const linkUrl = splitLinks(text ?? '').find((part) => part.url)?.url;

    playTapHaptic();
    showActions({
      title: `${formatDay(createdAt)} · ${formatTime(createdAt)}`,
      message: status === 'refused' ? getRefusalMessage(t, message.reason) : undefined,
      actions: [
        text && { label: t('chat.copy'), icon: 'copy-outline', onPress: copyText },
        linkUrl && {
          label: t('chat.openLink'),
          icon: 'link-outline',
          onPress: () => openWebLink(linkUrl).catch(showError),
        },
        ...(senderId === uid
          ? getOwnActions()
          : getSafetyActions({ targetType: 'message', targetId: id, authorId: senderId, conversationId })),
      ],
    });
  };
}

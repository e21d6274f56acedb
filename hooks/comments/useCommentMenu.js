import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { replaceCachedComment } from '../../services/comments/commentCache';
import { deleteComment } from '../../services/comments/comments';
import { useSafetyActions } from '../safety/useSafetyActions';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';

/** Returns the function that opens the menu of `comment`. Without `onEdit` the menu has no Edit entry. */
export function useCommentMenu(comment, { onEdit } = {}) {
  const { t } = useTranslation();
  const { uid, queryClient, outbox } = useAccount();
  const { functions } = useServices().firebase;
  const { showActions, confirmAction, showToast } = useOverlays();
  const getSafetyActions = useSafetyActions();
  const { id, postId, authorId, body, outboxItem } = comment;
  const isOwn = authorId === uid;

  async function copyText() {
    await setStringAsync(body);
    showToast(t('comments.copied'));
  }

  const { runAction: confirmDeletion } = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('comments.deleteTitle'),
      message: outboxItem ? t('comments.deleteUnsentMessage') : t('comments.deleteMessage'),
      confirmLabel: t('comments.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    if (outboxItem) outbox.discardItem(id);
    else replaceCachedComment(queryClient, await deleteComment(functions, comment));
  });

  return function showCommentMenu() {
    showActions({
      actions: [
        { label: t('comments.copy'), icon: 'copy-outline', onPress: copyText },
        isOwn && onEdit && { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
        isOwn && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
        ...getSafetyActions({ targetType: 'comment', targetId: id, postId, authorId }),
      ],
    });
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { createRefusal } from '../../services/firebase/errors';
import { deleteAttachmentFiles } from '../../services/outbox/attachments';
import { getDraftKey, hasDraftContent, toDraftChanges } from '../../services/posts/postDrafts';
import { useIsOnline } from '../useIsOnline';
import { useOverlays } from '../useOverlays';

/** Returns the function that opens the menu of the queued post or edit `item`. */
export function usePendingPostMenu(item) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attachmentFiles } = useServices().device;
  const { outbox, draftArea } = useAccount();
  const { showActions, confirmAction, showError } = useOverlays();
  const isOnline = useIsOnline();
  const editedPostId = item.type === 'updatePost' ? item.payload.postId : undefined;

  function confirmReplacement() {
    return confirmAction({
      title: t('posts.pending.replaceTitle'),
      message: t('posts.pending.replaceMessage'),
      confirmLabel: t('posts.pending.replace'),
      isDestructive: true,
    });
  }

  function discardItem(options) {
    outbox.discardItem(item.id, options);
    if (item.type !== 'createPost') return;

    const payload = { postId: item.payload.postId };
    outbox.enqueueItem({ type: 'withdrawPost', targetKey: item.targetKey, payload }).catch(showError);
  }

  async function moveToDraft() {
    const draftKey = getDraftKey(editedPostId);
    const currentDraft = { attachments: [], ...draftArea.readValue(draftKey) };
    const mayReplaceDraft = !hasDraftContent(currentDraft) || (await confirmReplacement());
    // The item may have been sent while a sheet was open.
    if (!mayReplaceDraft || !outbox.store.getState().items.some(({ id }) => id === item.id)) return;

    if (!(await draftArea.writeValue(draftKey, toDraftChanges(item)))) {
      throw createRefusal('storageFull', `draft ${draftKey} was not stored`);
    }
    deleteAttachmentFiles(attachmentFiles, currentDraft.attachments);
    discardItem({ keepsFiles: true });
    navigation.navigate('Compose', { postId: editedPostId });
  }

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t('posts.pending.discardTitle'),
      message: t('posts.discardMessage'),
      confirmLabel: t('posts.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardItem();
  }

  return function showPendingPostMenu() {
    const hasStopped = item.status !== 'pending';
    showActions({
      actions: [
        hasStopped && { label: t('common.retry'), icon: 'refresh', onPress: () => outbox.retryItem(item.id) },
        (hasStopped || !isOnline) && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => moveToDraft().catch(showError),
        },
        { label: t('posts.discard'), icon: 'trash-outline', isDestructive: true, onPress: confirmDiscard },
      ],
    });
  };
}

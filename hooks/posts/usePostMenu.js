import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { canAccess } from '../../functions/shared/entitlement';
import { updateCachedPost } from '../../services/posts/postCache';
import { isPostItem } from '../../services/posts/postDrafts';
import { isLockedFor } from '../../services/posts/postFilters';
import { deletePost } from '../../services/posts/postWrites';
import { getIsSaved, toggleSave } from '../../services/posts/reactions';
import { useSafetyActions } from '../safety/useSafetyActions';
import { useOverlays } from '../useOverlays';
import { useShareLink } from '../useShareLink';
import { useSpaces } from './useSpaces';

const DELETED_POST_FIELDS = { status: 'deleted', title: '', body: '', imageUrls: [], imageDetails: [] };

/** Returns `showPostMenu(post, { authorActions?, onDeleted? })`. `authorActions` go above Edit. */
export function usePostMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const account = useAccount();
  const member = useMember();
  const spaces = useSpaces().data;
  const shareLink = useShareLink();
  const getSafetyActions = useSafetyActions();
  const { showActions, confirmAction, showToast, showError } = useOverlays();

  function getQueuedEdits(post) {
    const { items } = account.outbox.store.getState();
    return items.filter((item) => isPostItem(item) && item.payload.postId === post.id);
  }

  async function confirmDeletion(post, onDeleted) {
    const isConfirmed = await confirmAction({
      title: t('posts.menu.deleteTitle'),
      message: t('posts.menu.deleteMessage'),
      confirmLabel: t('posts.menu.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deletePost(firebase, post.id);
    getQueuedEdits(post).forEach((item) => account.outbox.discardItem(item.id));
    onDeleted?.();
    updateCachedPost(account.queryClient, post.id, DELETED_POST_FIELDS);
    showToast(t('posts.menu.deleted'));
  }

  function openEditor(post) {
    const space = spaces?.find(({ id }) => id === post.spaceId);
    if (space && !canAccess(member, space)) navigation.navigate('Paywall');
    else navigation.navigate('Compose', { postId: post.id });
  }

  function getSaveAction(post) {
    const isSaved = getIsSaved(account, post);
    if (!isSaved && (isLockedFor(member, post) || post.status !== 'visible')) return null;

    return {
      label: isSaved ? t('posts.actions.unsave') : t('posts.actions.save'),
      icon: isSaved ? 'bookmark' : 'bookmark-outline',
      onPress: () => toggleSave(account, post).catch(showError),
    };
  }

  function getAuthorActions(post, { authorActions = [], onDeleted }) {
    return [
      ...authorActions,
      // A second edit would start from the old text. The queued one is edited from its own card.
      getQueuedEdits(post).length === 0 && {
        label: t('posts.menu.edit'),
        icon: 'create-outline',
        onPress: () => openEditor(post),
      },
      {
        label: t('posts.menu.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(post, onDeleted).catch(showError),
      },
    ];
  }

  function getVisiblePostActions(post, options) {
    return [
      {
        label: t('common.share'),
        icon: 'share-outline',
        onPress: () => shareLink({ type: 'post', id: post.id, title: post.title }),
      },
      ...(post.authorId === member.id
        ? getAuthorActions(post, options)
        : getSafetyActions({
            targetType: 'post',
            targetId: post.id,
            authorId: post.authorId,
            isReportable: !isLockedFor(member, post),
          })),
    ];
  }

  return function showPostMenu(post, options = {}) {
    const visiblePostActions = post.status === 'visible' ? getVisiblePostActions(post, options) : [];
    const actions = [getSaveAction(post), ...visiblePostActions];
    if (actions.some(Boolean)) showActions({ actions });
  };
}

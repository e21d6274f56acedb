import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { canAccess } from '../../functions/shared/entitlement';
import { playSuccessHaptic } from '../../services/device/haptics';
import { createRefusal } from '../../services/firebase/errors';
import { deleteAttachmentFiles } from '../../services/outbox/attachments';
import {
  createDraftFromPost,
  createEmptyDraft,
  getDraftErrors,
  getDraftKey,
  toCreatePostItem,
  toUpdatePostItem,
} from '../../services/posts/postDrafts';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';
import { useOverlays } from '../useOverlays';

/** The state of the Compose form: for a new post in the optional `spaceId`, or for editing `post`. */
export function useComposer({ spaces, spaceId, post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const outbox = useOutbox();
  const { locale } = useLocale();
  const { attachmentFiles } = useServices().device;
  const { confirmAction } = useOverlays();
  const { draft, saveStatus, getDraft, updateDraft, clearDraft } = useDraft(
    getDraftKey(post?.id),
    post ? createDraftFromPost(post) : createEmptyDraft(spaceId),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  // The screen still takes taps while it slides away.
  const isQueuedRef = useRef(false);
  const space = spaces.find(({ id }) => id === draft.spaceId);
  const errors = getDraftErrors(draft, space);

  // The space that Compose was opened from replaces the one in a stored draft.
  useEffect(() => {
    if (spaceId && getDraft().spaceId !== spaceId) updateDraft({ spaceId });
  }, [spaceId, getDraft, updateDraft]);

  const { runAction: submitDraft, isRunning: isSubmitting } = useAction(async () => {
    if (isQueuedRef.current) return;
    if (space && !canAccess(member, space)) {
      throw createRefusal('proRequired', `space ${space.id} is gated and the member has no Pro`);
    }
    if (Object.values(errors).some(Boolean)) {
      setShowsErrors(true);
      // The field with the error may be under the keyboard.
      Keyboard.dismiss();
      return;
    }

    const item = post
      ? toUpdatePostItem({ draft, post, locale })
      : toCreatePostItem({ draft, postId: randomUUID(), space, locale });
    await outbox.enqueueItem(item);
    isQueuedRef.current = true;
    if (item.payload.keepsImages) deleteAttachmentFiles(attachmentFiles, draft.attachments);
    setShowsErrors(false);
    playSuccessHaptic();
    navigation.goBack();
    await clearDraft();
  });

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('posts.compose.discardTitle'),
      message: t('posts.discardMessage'),
      confirmLabel: t('posts.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    deleteAttachmentFiles(attachmentFiles, getDraft().attachments);
    setShowsErrors(false);
    await clearDraft();
  }

  return {
    draft,
    space,
    errors: showsErrors ? errors : {},
    saveStatus,
    isSubmitting,
    updateDraft,
    discardDraft,
    submitDraft,
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  hasDraftContent,
  toCreatePostItem,
  toUpdatePostItem,
} from '../../services/posts/postDrafts';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';
import { useOverlays } from '../useOverlays';

/**
 * The state of the Compose form: for a new post in the optional `spaceId`, or for editing `post`.
 * A submission with errors calls `onInvalid(fieldName)` for the first invalid field.
 */
export function useComposer({ spaces, spaceId, post, onInvalid }) {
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
  // The screen still receives taps during its closing transition.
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
    const invalidFieldName = Object.keys(errors).find((fieldName) => errors[fieldName]);
    if (invalidFieldName) {
      setShowsErrors(true);
      onInvalid(invalidFieldName);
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

  function confirmDiscard(message) {
    return confirmAction({
      title: t('posts.compose.discardTitle'),
      message,
      confirmLabel: t('posts.discard'),
      isDestructive: true,
    });
  }

  usePreventRemove(saveStatus === 'failed' && hasDraftContent(draft), async ({ data }) => {
    if (isQueuedRef.current || (await confirmDiscard(t('posts.compose.unsavedMessage')))) {
      navigation.dispatch(data.action);
    }
  });

  async function discardDraft() {
    if (!(await confirmDiscard(t('posts.discardMessage')))) return;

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

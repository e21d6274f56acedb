import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getImages } from '../../functions/shared/images';
import { SUBMISSION_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import { playSuccessHaptic } from '../../services/device/haptics';
import { deleteAttachmentFiles } from '../../services/outbox/attachments';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';
import { useOverlays } from '../useOverlays';
import { getSubmissionKey } from './useSubmission';

function getFormErrors(t, { attachments, note }) {
  return {
    images: attachments.length === 0 ? t('challenges.imagesRequired') : null,
    note: note.trim().length > SUBMISSION_NOTE_MAX_LENGTH ? t('challenges.noteTooLong') : null,
  };
}

/** The autosaved form of a new submission, or of an edit to `submission`. Sending and discarding close it. */
export function useSubmissionForm(challengeId, submission) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { confirmAction } = useOverlays();
  const { attachmentFiles } = useServices().device;
  const submissionKey = getSubmissionKey(challengeId);
  const { draft, saveStatus, getDraft, updateDraft, clearDraft } = useDraft(submissionKey, {
    note: submission?.note ?? '',
    attachments: getImages(submission),
  });
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const [isSent, setIsSent] = useState(false);

  const { runAction: sendSubmission, isRunning } = useAction(async () => {
    const { note, attachments } = getDraft();
    const hasErrors = Object.values(getFormErrors(t, { note, attachments })).some(Boolean);
    setHasTriedToSend(hasErrors);
    if (hasErrors) return;

    await outbox.enqueueItem({
      type: 'submitChallenge',
      targetKey: submissionKey,
      payload: { challengeId, note: note.trim() },
      attachments,
    });
    setIsSent(true);
    playSuccessHaptic();
    navigation.goBack();
    await clearDraft();
  });

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('challenges.discardDraftTitle'),
      message: submission ? t('challenges.discardEditMessage') : t('challenges.discardMessage'),
      confirmLabel: t('challenges.discardDraftConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    deleteAttachmentFiles(attachmentFiles, getDraft().attachments);
    await clearDraft();
    navigation.goBack();
  }

  return {
    draft,
    saveStatus,
    updateDraft,
    errors: hasTriedToSend ? getFormErrors(t, draft) : {},
    // The button stays inactive during the screen's closing transition.
    isSending: isRunning || isSent,
    sendSubmission,
    discardDraft,
  };
}

import { useServices } from '../../context/ServicesContext';
import { deleteAttachmentFiles } from '../../services/outbox/attachments';
import { useDraft } from '../useDraft';

/** The images and voice notes in a conversation's composer. They persist across restarts. */
export function useAttachmentDraft(conversationId) {
  const { attachmentFiles } = useServices().device;
  const { draft, getDraft, updateDraft, clearDraft } = useDraft(`messageAttachments:${conversationId}`, {
    attachments: [],
  });

  function addAttachments(newAttachments) {
    if (newAttachments.length === 0) return;
    updateDraft(({ attachments }) => ({ attachments: [...attachments, ...newAttachments] }));
  }

  function discardAttachment(attachment) {
    updateDraft(({ attachments }) => ({
      attachments: attachments.filter(({ fileName }) => fileName !== attachment.fileName),
    }));
    deleteAttachmentFiles(attachmentFiles, [attachment]);
  }

  /** Empties the draft and returns its attachments, whose files then belong to the caller. */
  function takeAttachments() {
    const { attachments } = getDraft();
    clearDraft();
    return attachments;
  }

  return { attachments: draft.attachments, addAttachments, discardAttachment, takeAttachments };
}

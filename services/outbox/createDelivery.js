import { MINUTE_MS } from '../../functions/shared/time';
import { isRefusal } from '../firebase/errors';
import { applyRequestTimeout } from '../firebase/requestTimeout';
import { deleteAttachmentFiles, getAttachmentFiles, toUploadedMedia } from './attachments';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Returns the two functions through which the outbox of account `uid` reaches the outside. */
export function createDelivery({ services, uid, queryClient, handlers }) {
  const { firebase, mediaStore, device } = services;
  // The uploads of this launch that no document can point at. After a lost response, one may.
  const unusedUrlsByItemId = new Map();

  // An attempt can outlive its account's session, and must never continue as the next account.
  async function assertAttemptIsCurrent(isCancelled) {
    await firebase.auth.authStateReady();
    if (isCancelled() || firebase.auth.currentUser?.uid !== uid) {
      throw new Error(`the outbox attempt of uid ${uid} is no longer current`);
    }
  }

  async function uploadAttachments(item, { isCancelled, onProgress, onUpload }) {
    const files = getAttachmentFiles(item.attachments);
    let { attachments } = item;

    for (const [fileIndex, { attachmentIndex, urlField, kind, fileName, url }] of files.entries()) {
      if (url) continue;

      await assertAttemptIsCurrent(isCancelled);
      const upload = mediaStore.upload(device.attachmentFiles.getFileUri(fileName), kind, {
        onProgress: (fraction) => onProgress((fileIndex + fraction) / files.length),
      });
      const result = await applyRequestTimeout(upload, UPLOAD_TIMEOUT_MS);
      unusedUrlsByItemId.set(item.id, [...(unusedUrlsByItemId.get(item.id) ?? []), result.url]);
      attachments = attachments.with(attachmentIndex, {
        ...attachments[attachmentIndex],
        [urlField]: result.url,
      });
      await onUpload(attachments);
    }
    return attachments;
  }

  function takeUnusedUrls(item) {
    const unusedUrls = unusedUrlsByItemId.get(item.id) ?? [];
    unusedUrlsByItemId.delete(item.id);
    return unusedUrls;
  }

  async function sendItem(item, context) {
    const unusedUrls = takeUnusedUrls(item);
    try {
      return await applyRequestTimeout(handlers[item.type].sendItem(context));
    } catch (error) {
      // Only a callable's refusal has `details`, and it stores nothing. A denied read can follow a write.
      if (isRefusal(error) && error.details) unusedUrlsByItemId.set(item.id, unusedUrls);
      throw error;
    }
  }

  /** Makes one attempt: uploads the files that are still missing, then runs the item's handler. */
  async function deliverItem(item, attempt) {
    const media = (await uploadAttachments(item, attempt)).map(toUploadedMedia);
    const context = { id: item.id, payload: item.payload, media, firebase, uid, queryClient };

    await assertAttemptIsCurrent(attempt.isCancelled);
    const result = await sendItem(item, context);
    handlers[item.type].onSent?.({ ...context, result });
  }

  function releaseItemFiles(item) {
    deleteAttachmentFiles(device.attachmentFiles, item.attachments);
    takeUnusedUrls(item).forEach((url) => mediaStore.remove(url).catch(console.warn));
  }

  return { deliverItem, releaseItemFiles };
}

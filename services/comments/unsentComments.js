import { createRefusal } from '../firebase/errors';

const PIN_REFUSAL_REASONS = ['pinImageReplaced', 'pinLimitReached'];

export function getCommentDraftKey(postId) {
  return `comment:${postId}`;
}

/** `payload` is `{ postId, kind, body, version, pin, parentId, threadId }`. */
export function buildCommentItem(payload) {
  return { type: 'savePostComment', targetKey: `comments:${payload.postId}`, payload };
}

/** True when the server refused the outbox `item` only because of its pin. */
export function isPinRefused(item) {
  return item.status === 'refused' && PIN_REFUSAL_REASONS.includes(item.reason);
}

export async function resendWithoutPin({ outbox }, item) {
  await outbox.enqueueItem(buildCommentItem({ ...item.payload, pin: null }));
  outbox.discardItem(item.id);
}

/** Appends the text of the outbox `item` to the composer's draft, and discards the item once that is stored. */
export async function moveCommentToDraft({ outbox, draftArea }, item) {
  const draftKey = getCommentDraftKey(item.payload.postId);
  const previousDraft = draftArea.readValue(draftKey);
  const body = [previousDraft?.body, item.payload.body].filter(Boolean).join('\n\n');

  if (!(await draftArea.writeValue(draftKey, { body }))) {
    // The area keeps an unstored value in memory, where a second attempt would append the text again.
    draftArea.writeValue(draftKey, previousDraft);
    throw createRefusal('storageFull', `draft ${draftKey} was not stored`);
  }
  outbox.discardItem(item.id);
}

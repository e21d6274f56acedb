// A conversation lists its recent messages, newest first, so that the app can derive the preview and the
// unread count from that one document after leaving out whatever its member has blocked or reported.

import { truncateText } from '../shared/text.js';

/** One more than the highest unread count that the app shows in full. */
export const RECENT_MESSAGE_MAX_COUNT = 100;
const PREVIEWS_PER_SENDER = 3;
const PREVIEW_MAX_LENGTH = 100;

export function getPreviewText(text) {
  return text ? truncateText(text.replace(/\s+/g, ' '), PREVIEW_MAX_LENGTH) : null;
}

export function toRecentMessage({ id, senderId, sequence, status, type, text, durationSec, createdAt }) {
  return {
    id,
    senderId,
    sequence,
    status,
    preview: { type, text: getPreviewText(text), durationSec, createdAt },
  };
}

function isUnreadByAnyone({ senderId, sequence }, readSequences) {
  return Object.entries(readSequences).some(
    ([memberId, readSequence]) => memberId !== senderId && readSequence < sequence,
  );
}

/**
 * Keeps the preview of each sender's newest messages, so a hidden sender cannot displace the others'.
 * An older entry stays, without its preview, only while a member in `readSequences` has not read it.
 */
export function trimRecentMessages(recentMessages, readSequences) {
  const countBySenderId = new Map();

  return recentMessages
    .flatMap(({ preview, ...entry }) => {
      const newerCount = countBySenderId.get(entry.senderId) ?? 0;
      countBySenderId.set(entry.senderId, newerCount + 1);
      if (preview && newerCount < PREVIEWS_PER_SENDER) return [{ ...entry, preview }];
      return isUnreadByAnyone(entry, readSequences) ? [entry] : [];
    })
    .slice(0, RECENT_MESSAGE_MAX_COUNT);
}

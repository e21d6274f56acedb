import { defineWriteTrigger } from '../core/defineTrigger.js';
import { readDocument, runTransaction } from '../core/documents.js';
import { HOUR_MS, toMillis } from '../shared/time.js';
import { getConversationReference } from './conversationAccess.js';
import { rebuildRecentMessages } from './rebuildRecentMessages.js';
import { sendMessagePushes } from './sendMessagePushes.js';

/** An event that is retried for longer than this sends no push. */
const PUSH_MAX_AGE_MS = HOUR_MS;

function refreshRecentMessages({ conversationId, messageId }) {
  const reference = getConversationReference(conversationId);

  return runTransaction(async (transaction) => {
    const conversation = await readDocument(reference, transaction);
    if (!conversation?.recentMessages.some((entry) => entry.id === messageId)) return;

    const { readSequences } = conversation;
    const recentMessages = await rebuildRecentMessages({ conversationId, readSequences, transaction });
    transaction.update(reference, { recentMessages });
  });
}

/** Sends the pushes for a created message, and rebuilds `recentMessages` for an updated or deleted one. */
export const handleChatMessageWrite = defineWriteTrigger({
  document: 'conversations/{conversationId}/messages/{messageId}',
  async handler({ params, before, after, dependencies }) {
    if (before) {
      await refreshRecentMessages(params);
    } else if (Date.now() - toMillis(after.createdAt) < PUSH_MAX_AGE_MS) {
      await sendMessagePushes({ ...params, dependencies });
    }
  },
});

import { readDocument, runTransaction } from '../core/documents.js';
import { getConversationReference, getDirectPairReference } from './conversationAccess.js';
import { conversationDeletionJob } from './conversationDeletionJob.js';
import { rebuildRecentMessages } from './rebuildRecentMessages.js';

/**
 * Removes `userId` from the conversation and rebuilds its previews, so nothing in the document names a
 * member whose messages are already deleted. Removing the last member deletes the conversation.
 * Idempotent, and `userId` need not be a member.
 */
export function removeMemberFromConversation({ conversationId, userId }) {
  const reference = getConversationReference(conversationId);

  return runTransaction(async (transaction) => {
    const conversation = await readDocument(reference, transaction);
    if (!conversation) return;

    const memberIds = conversation.memberIds.filter((memberId) => memberId !== userId);
    if (memberIds.length === 0) {
      // The document is deleted last: while it exists, nobody can reuse its id to read the remaining messages.
      transaction.update(reference, { memberIds, title: null, readSequences: {}, recentMessages: [] });
      conversationDeletionJob.startJob({ conversationId }, transaction);
      return;
    }

    const readSequences = Object.fromEntries(
      Object.entries(conversation.readSequences).filter(([memberId]) => memberId !== userId),
    );
    const recentMessages = await rebuildRecentMessages({ conversationId, readSequences, transaction });
    transaction.update(reference, { memberIds, readSequences, recentMessages });
    if (conversation.type === 'direct' && conversation.memberIds.includes(userId)) {
      transaction.delete(getDirectPairReference(conversation.memberIds));
    }
  });
}

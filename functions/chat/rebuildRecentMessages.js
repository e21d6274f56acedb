import { toDocument } from '../core/documents.js';
import { getConversationReference } from './conversationAccess.js';
import { RECENT_MESSAGE_MAX_COUNT, toRecentMessage, trimRecentMessages } from './recentMessages.js';

/** Computes `recentMessages` from the message documents, ignoring the conversation's current value. */
export async function rebuildRecentMessages({ conversationId, readSequences, transaction }) {
  const { docs } = await transaction.get(
    getConversationReference(conversationId)
      .collection('messages')
      .orderBy('sequence', 'desc')
      .limit(RECENT_MESSAGE_MAX_COUNT),
  );
  const messages = docs.map(toDocument).filter((message) => message.status !== 'deleted');
  return trimRecentMessages(messages.map(toRecentMessage), readSequences);
}

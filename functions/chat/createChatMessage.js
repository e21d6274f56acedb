import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { assertOwnMediaUrls } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { getMessageFileUrls } from '../shared/messages.js';
import { MINUTE_MS } from '../shared/time.js';
import {
  assertReachableMembers,
  getConversationReference,
  getMessageReference,
  requireOwnConversation,
} from './conversationAccess.js';
import { messageContentSchema, toMessageFields } from './messageContent.js';
import { toRecentMessage, trimRecentMessages } from './recentMessages.js';

async function assertWritable({ conversation, senderId, transaction }) {
  if (conversation.type !== 'direct') return;

  const recipientIds = conversation.memberIds.filter((memberId) => memberId !== senderId);
  if (recipientIds.length === 0) {
    throw createRefusal('memberUnavailable', `conversations/${conversation.id} has no other member`);
  }
  await assertReachableMembers({ callerId: senderId, userIds: recipientIds, transaction });
}

function toResponse(message) {
  return { ...message, createdAt: message.createdAt.toMillis() };
}

/** Returns the stored message. The app makes `messageId`, so repeating a call stores it once. */
export const createChatMessage = defineCallable({
  access: 'pro',
  schema: z.object({ conversationId: idSchema, messageId: idSchema, content: messageContentSchema }),
  rateLimit: { maxCount: 90, windowMs: MINUTE_MS },
  handler({ input: { conversationId, messageId, content }, caller }) {
    const senderId = caller.id;
    const fields = toMessageFields(content);
    assertOwnMediaUrls(caller, getMessageFileUrls(fields));
    const messageReference = getMessageReference(conversationId, messageId);

    return runTransaction(async (transaction) => {
      const conversation = await requireOwnConversation({ conversationId, userId: senderId, transaction });
      const storedMessage = await readDocument(messageReference, transaction);
      if (storedMessage?.senderId === senderId) return toResponse(storedMessage);
      if (storedMessage) throw createRefusal('forbidden', `messageId ${messageId} is in use`);
      await assertWritable({ conversation, senderId, transaction });

      const sequence = conversation.lastSequence + 1;
      const createdAt = Timestamp.now();
      const message = { ...fields, conversationId, senderId, sequence, status: 'sent', createdAt };
      const recentMessages = [toRecentMessage({ ...message, id: messageId }), ...conversation.recentMessages];

      transaction.create(messageReference, message);
      transaction.update(getConversationReference(conversationId), {
        lastMessageAt: createdAt,
        lastSequence: sequence,
        recentMessages: trimRecentMessages(recentMessages, conversation.readSequences),
      });
      return toResponse({ ...message, id: messageId });
    });
  },
});

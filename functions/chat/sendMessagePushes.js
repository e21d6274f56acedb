import { logger } from 'firebase-functions/v2';

import { sendPushToUser } from '../alerts/sendPushToUser.js';
import { getReference, readDocument } from '../core/documents.js';
import { getHiddenTargetId } from '../shared/safety.js';
import { buildMessagePush } from './buildMessagePush.js';
import { getConversationReference, getMessageReference } from './conversationAccess.js';

async function isPushSuppressed({ recipientId, conversationId, senderId }) {
  const reportedSenderId = getHiddenTargetId({ targetType: 'user', targetId: senderId });
  const [recipient, senderReport] = await Promise.all([
    readDocument(getReference('users', recipientId)),
    readDocument(getReference('users', recipientId, 'hiddenTargets', reportedSenderId)),
  ]);
  return (
    senderReport !== null ||
    recipient?.hiddenUserIds?.includes(senderId) ||
    recipient?.mutedConversationIds?.includes(conversationId)
  );
}

async function sendMessagePush({ recipientId, conversation, message, sender, dependencies }) {
  if (await isPushSuppressed({ recipientId, conversationId: conversation.id, senderId: sender.id })) return;

  await sendPushToUser({
    userId: recipientId,
    settingKey: 'message',
    buildMessage: (locale) => buildMessagePush({ conversation, message, sender, locale }),
    data: { routeName: 'Conversation', params: { conversationId: conversation.id } },
    dependencies,
  });
}

/** Pushes the message to each other member who has neither muted the conversation nor hidden the sender. */
export async function sendMessagePushes({ conversationId, messageId, dependencies }) {
  const message = await readDocument(getMessageReference(conversationId, messageId));
  if (message?.status !== 'sent') return;

  const [conversation, sender] = await Promise.all([
    readDocument(getConversationReference(conversationId)),
    readDocument(getReference('users', message.senderId)),
  ]);
  if (!conversation || sender?.status !== 'active') return;

  const recipientIds = conversation.memberIds.filter((memberId) => memberId !== sender.id);
  // A failure is logged, not thrown: retrying the event would repeat the other members' pushes.
  await Promise.all(
    recipientIds.map((recipientId) =>
      sendMessagePush({ recipientId, conversation, message, sender, dependencies }).catch((error) =>
        logger.error(`the push for messages/${messageId} failed`, error),
      ),
    ),
  );
}

import { logger } from 'firebase-functions/v2';

import { sendPushToUser } from '../alerts/sendPushToUser.js';
import { getReference, readDocument } from '../core/documents.js';
import { buildMessagePush } from './buildMessagePush.js';
import { getConversationReference, getMessageReference } from './conversationAccess.js';

async function sendMessagePush({ recipientId, conversation, message, sender, dependencies }) {
  const recipient = await readDocument(getReference('users', recipientId));
  if (recipient?.mutedConversationIds?.includes(conversation.id)) return;
  if (recipient?.hiddenUserIds?.includes(sender.id)) return;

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

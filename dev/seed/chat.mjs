import { readFileSync } from 'node:fs';

import { buildConversation } from '../../functions/chat/buildConversation.js';
import { toMessageFields } from '../../functions/chat/messageContent.js';
import { toRecentMessage, trimRecentMessages } from '../../functions/chat/recentMessages.js';
import { MINUTE_MS } from '../../functions/shared/time.js';

const CONVERSATIONS = JSON.parse(readFileSync(new URL('./chat.json', import.meta.url)));

function buildContent({ text, image, voiceNote }, { getImage, getMediaUrl }) {
  if (image) return { type: 'image', text, image: getImage(image) };
  if (!voiceNote) return { type: 'text', text };

  const { file, ...details } = voiceNote;
  return { type: 'voice', mediaUrl: getMediaUrl(`chat/${file}`), ...details };
}

function buildMessages({ id, messages }, context) {
  return messages.map((message, index) => ({
    ...toMessageFields(buildContent(message, context)),
    id: `${id}-${index + 1}`,
    conversationId: id,
    senderId: message.sender,
    sequence: index + 1,
    status: 'sent',
    createdAt: new Date(context.nowMs - message.minutesAgo * MINUTE_MS),
  }));
}

// The documents are written directly, because the callables would date every message now.
function writeConversation(batch, conversation, context) {
  const { firestore, FieldValue } = context;
  const { id, title, memberIds, unreadCounts = {}, mutedBy = [] } = conversation;
  const reference = firestore.doc(`conversations/${id}`);
  const messages = buildMessages(conversation, context);
  const readSequences = Object.fromEntries(
    memberIds.map((memberId) => [memberId, messages.length - (unreadCounts[memberId] ?? 0)]),
  );

  batch.set(reference, {
    ...buildConversation({ type: title ? 'group' : 'direct', title, memberIds }),
    createdAt: messages[0].createdAt,
    lastMessageAt: messages.at(-1).createdAt,
    lastSequence: messages.length,
    readSequences,
    recentMessages: trimRecentMessages(messages.map(toRecentMessage).reverse(), readSequences),
  });
  for (const { id: messageId, ...fields } of messages) {
    batch.set(reference.collection('messages').doc(messageId), fields);
  }
  for (const userId of mutedBy) {
    batch.update(firestore.doc(`users/${userId}`), { mutedConversationIds: FieldValue.arrayUnion(id) });
  }
  if (!title) {
    batch.set(firestore.doc(`directConversations/${memberIds.toSorted().join('_')}`), { conversationId: id });
  }
}

export default async function seedChat(context) {
  const batch = context.firestore.batch();
  CONVERSATIONS.forEach((conversation) => writeConversation(batch, conversation, context));
  await batch.commit();
}

import { collection } from 'firebase/firestore';

import { callFunction } from '../firebase/callFunction';
import { fetchPage, subscribeToPage } from '../firebase/documents';

export const MESSAGE_ORDER_FIELD = 'sequence';

const PAGE_OPTIONS = { orderField: MESSAGE_ORDER_FIELD, pageSize: 30 };

export function getMessagesKey(conversationId) {
  return ['messages', conversationId];
}

function getMessagesCollection(firestore, conversationId) {
  return collection(firestore, 'conversations', conversationId, 'messages');
}

export function subscribeToNewestMessages(firestore, conversationId, onData, onError) {
  return subscribeToPage(getMessagesCollection(firestore, conversationId), PAGE_OPTIONS, onData, onError);
}

export function fetchMessagesPage(firestore, { conversationId, cursor }) {
  return fetchPage(getMessagesCollection(firestore, conversationId), { ...PAGE_OPTIONS, cursor });
}

/** Queues a text message, or the image or voice note in `attachment`, behind the conversation's others. */
export function enqueueMessage(outbox, { conversationId, text = null, attachment }) {
  return outbox.enqueueItem({
    type: 'chatMessage',
    targetKey: `conversation:${conversationId}`,
    payload: { conversationId, type: attachment?.kind ?? 'text', text },
    attachments: attachment ? [attachment] : [],
  });
}

export function isUnsentMessageOf(outboxItem, conversationId) {
  return outboxItem.type === 'chatMessage' && outboxItem.payload.conversationId === conversationId;
}

export function deleteMessage(functions, { conversationId, id }) {
  return callFunction(functions, 'deleteChatMessage', { conversationId, messageId: id });
}

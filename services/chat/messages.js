import { collection, orderBy, query, where } from 'firebase/firestore';

import { callFunction } from '../firebase/callFunction';
import { fetchPage, subscribeToDocuments, subscribeToPage } from '../firebase/documents';

export const MESSAGE_ORDER_FIELD = 'sequence';
export const MESSAGE_PAGE_SIZE = 30;

const PAGE_OPTIONS = { orderField: MESSAGE_ORDER_FIELD, pageSize: MESSAGE_PAGE_SIZE };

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

/** Listens to the deleted and removed messages whose `sequence` is at least `minSequence`. */
export function subscribeToBlankedMessages(firestore, { conversationId, minSequence }, onData, onError) {
  const blankedMessagesQuery = query(
    getMessagesCollection(firestore, conversationId),
    where('status', 'in', ['deleted', 'removed']),
    where(MESSAGE_ORDER_FIELD, '>=', minSequence),
    orderBy(MESSAGE_ORDER_FIELD),
  );
  return subscribeToDocuments(blankedMessagesQuery, onData, onError);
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

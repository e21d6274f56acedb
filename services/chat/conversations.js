import { collection, doc, query, where } from 'firebase/firestore';

import { callFunction } from '../firebase/callFunction';
import { fetchPage, subscribeToDocument, subscribeToPage } from '../firebase/documents';
import { isUnsentMessageOf } from './messages';

export const CONVERSATIONS_KEY = ['conversations'];
export const CONVERSATION_ORDER_FIELD = 'lastMessageAt';

const PAGE_OPTIONS = { orderField: CONVERSATION_ORDER_FIELD };

function createConversationsQuery(firestore, userId) {
  return query(collection(firestore, 'conversations'), where('memberIds', 'array-contains', userId));
}

export function subscribeToNewestConversations(firestore, userId, onData, onError) {
  return subscribeToPage(createConversationsQuery(firestore, userId), PAGE_OPTIONS, onData, onError);
}

export function fetchConversationsPage(firestore, { userId, cursor }) {
  return fetchPage(createConversationsQuery(firestore, userId), { ...PAGE_OPTIONS, cursor });
}

export function subscribeToConversation(firestore, conversationId, onData, onError) {
  return subscribeToDocument(doc(firestore, 'conversations', conversationId), onData, onError);
}

/** Returns the first conversation that passes `predicate` in the cached first page. */
export function findCachedConversation(queryClient, predicate) {
  return queryClient.getQueryData(CONVERSATIONS_KEY)?.items.find(predicate);
}

export function fetchMentorsPage(firestore, { cursor }) {
  const mentorsQuery = query(
    collection(firestore, 'profiles'),
    where('role', '==', 'mentor'),
    where('status', '==', 'active'),
  );
  return fetchPage(mentorsQuery, { orderField: 'xp', cursor });
}

/** Returns the id of the member's one direct conversation with `userId`. */
export async function openDirectConversation(functions, userId) {
  return (await callFunction(functions, 'openDirectConversation', { userId })).conversationId;
}

export function createGroup(functions, { conversationId, title, userIds }) {
  return callFunction(functions, 'createGroupConversation', { conversationId, title, userIds });
}

export function addGroupMembers(functions, { conversationId, userIds }) {
  return callFunction(functions, 'addGroupMembers', { conversationId, userIds });
}

/** Also drops the group's stored and unsent messages, which no screen can reach afterwards. */
export async function leaveGroup(functions, { queryClient, outbox }, conversationId) {
  await callFunction(functions, 'leaveGroup', { conversationId });

  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(conversationId) });
  outbox.store
    .getState()
    .items.filter((item) => isUnsentMessageOf(item, conversationId))
    .forEach((item) => outbox.discardItem(item.id));
}

export function setConversationMuted(functions, { conversationId, isMuted }) {
  return callFunction(functions, 'setConversationMuted', { conversationId, isMuted });
}

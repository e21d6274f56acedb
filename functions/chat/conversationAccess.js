import { getReference, requireDocument } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';

export function getConversationReference(conversationId) {
  return getReference('conversations', conversationId);
}

export function getMessageReference(conversationId, messageId) {
  return getReference('conversations', conversationId, 'messages', messageId);
}

/** The pair's server-only entry makes their conversation unique, while its own id stays random. */
export function getDirectPairReference(memberIds) {
  return getReference('directConversations', [...memberIds].sort().join('_'));
}

/** Returns the conversation, provided that `userId` is one of its members. */
export async function requireOwnConversation({ conversationId, userId, transaction }) {
  const conversation = await requireDocument(getConversationReference(conversationId), transaction);
  if (!conversation.memberIds.includes(userId)) {
    throw createRefusal('notInConversation', `${userId} is not a member of conversations/${conversationId}`);
  }
  return conversation;
}

export async function requireOwnGroup({ conversationId, userId, transaction }) {
  const conversation = await requireOwnConversation({ conversationId, userId, transaction });
  if (conversation.type !== 'group') {
    throw createRefusal('forbidden', `conversation type must be group, received ${conversation.type}`);
  }
  return conversation;
}

/** Refuses unless every id in `userIds` is an active member with no block between them and `callerId`. */
export async function assertReachableMembers({ callerId, userIds, transaction }) {
  if (userIds.length === 0) return;

  const userReferences = userIds.map((userId) => getReference('users', userId));
  const blockReferences = userIds.flatMap((userId) => [
    getReference('blocks', `${callerId}_${userId}`),
    getReference('blocks', `${userId}_${callerId}`),
  ]);
  const snapshots = await transaction.getAll(...userReferences, ...blockReferences);

  const inactiveUser = snapshots.slice(0, userIds.length).find((user) => user.get('status') !== 'active');
  if (inactiveUser) {
    throw createRefusal('memberUnavailable', `users/${inactiveUser.id} is not an active member`);
  }
  const block = snapshots.slice(userIds.length).find((snapshot) => snapshot.exists);
  if (block) throw createRefusal('blocked', `blocks/${block.id} exists`);
}

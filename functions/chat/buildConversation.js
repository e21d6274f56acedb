import { Timestamp } from 'firebase-admin/firestore';

export function buildReadSequences(memberIds, sequence) {
  return Object.fromEntries(memberIds.map((memberId) => [memberId, sequence]));
}

/**
 * Lists are ordered by `lastMessageAt` and skip documents without it. So a group is listed at once, and
 * a direct conversation from its first message.
 */
export function buildConversation({ type, title = null, memberIds }) {
  const createdAt = Timestamp.now();
  return {
    type,
    title,
    memberIds,
    createdAt,
    ...(type === 'group' && { lastMessageAt: createdAt }),
    lastSequence: 0,
    readSequences: buildReadSequences(memberIds, 0),
    recentMessages: [],
  };
}

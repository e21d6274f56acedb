/** Returns the other member of a direct conversation, or null once their account is deleted. */
export function getPeerId(conversation, uid) {
  return conversation.memberIds.find((memberId) => memberId !== uid) ?? null;
}

export function isMessageHidden({ id, senderId }, isHidden) {
  return isHidden({ authorId: senderId, targetType: 'message', targetId: id });
}

/**
 * Returns the `lastMessage` (or null), `unreadCount` and `activityAt` of `conversation` for member `uid`,
 * without the messages that `isHidden` matches. `localReadSequence` can be ahead of the server's.
 */
export function summarizeConversation(conversation, { uid, isHidden, localReadSequence = 0 }) {
  const readSequence = Math.max(conversation.readSequences[uid] ?? 0, localReadSequence);
  const entries = conversation.recentMessages.filter((entry) => !isMessageHidden(entry, isHidden));
  const [lastEntry] = entries;
  const lastMessage = lastEntry?.preview
    ? { ...lastEntry.preview, senderId: lastEntry.senderId, status: lastEntry.status }
    : null;

  return {
    lastMessage,
    unreadCount: entries.filter(
      (entry) => entry.sequence > readSequence && entry.senderId !== uid && entry.status === 'sent',
    ).length,
    activityAt: lastMessage?.createdAt ?? conversation.createdAt,
  };
}

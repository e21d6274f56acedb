/** Holds `{ [conversationId]: sequence }`, so that unread counts clear at once, offline too. */
export const LOCAL_READ_SEQUENCES_KEY = ['localReadSequences'];

const LOCAL_READ_SEQUENCE_MAX_COUNT = 100;

/** Records that the member has read `conversationId` up to `sequence`, locally and then on the server. */
export async function markConversationRead({ queryClient, outbox }, { conversationId, sequence }) {
  const { [conversationId]: localSequence = 0, ...otherSequences } =
    queryClient.getQueryData(LOCAL_READ_SEQUENCES_KEY) ?? {};
  if (sequence <= localSequence) return;

  const entries = [...Object.entries(otherSequences), [conversationId, sequence]];
  queryClient.setQueryData(
    LOCAL_READ_SEQUENCES_KEY,
    Object.fromEntries(entries.slice(-LOCAL_READ_SEQUENCE_MAX_COUNT)),
  );
  await outbox.enqueueItem({
    type: 'conversationRead',
    targetKey: `conversationRead:${conversationId}`,
    payload: { conversationId, sequence },
  });
}

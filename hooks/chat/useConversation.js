import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { findCachedConversation, subscribeToConversation } from '../../services/chat/conversations';
import { getErrorReason } from '../../services/firebase/errors';
import { useLiveQuery } from '../useLiveQuery';

// The other fields change with every message, which would re-render the whole screen.
function pickStableFields(conversation) {
  if (!conversation) return conversation;
  const { id, type, title, memberIds } = conversation;
  return { id, type, title, memberIds };
}

/** Returns the live `{ id, type, title, memberIds }` as `data`, which is null when the member is not in it. */
export function useConversation(conversationId) {
  const { firestore } = useServices().firebase;
  const { queryClient } = useAccount();

  const query = useLiveQuery({
    queryKey: ['conversation', conversationId],
    subscribe: (onData, onError) =>
      subscribeToConversation(
        firestore,
        conversationId,
        (conversation) => onData(pickStableFields(conversation)),
        onError,
      ),
    placeholderData: (previousData) =>
      previousData ??
      pickStableFields(findCachedConversation(queryClient, ({ id }) => id === conversationId)),
  });

  return getErrorReason(query.error) === 'forbidden' ? { ...query, data: null } : query;
}

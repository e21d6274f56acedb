import { useCallback, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  fetchMessagesPage,
  getMessagesKey,
  MESSAGE_ORDER_FIELD,
  subscribeToNewestMessages,
} from '../../services/chat/messages';
import { isMessageHidden } from '../../utils/chat/conversationSummary';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { useLivePages } from './useLivePages';
import { useUnsentMessages } from './useUnsentMessages';

/** Returns the stored messages as `query`, and as `messages` what shows: oldest first, unsent ones last. */
export function useMessages(conversationId) {
  const { firestore } = useServices().firebase;
  const isHidden = useHiddenFilter();
  const unsentMessages = useUnsentMessages(conversationId);
  const query = useLivePages({
    queryKey: getMessagesKey(conversationId),
    orderField: MESSAGE_ORDER_FIELD,
    subscribe: (onData, onError) => subscribeToNewestMessages(firestore, conversationId, onData, onError),
    fetchPage: (cursor) => fetchMessagesPage(firestore, { conversationId, cursor }),
  });

  const storedMessages = query.data;
  const messages = useMemo(() => {
    const storedIds = new Set(storedMessages?.map((message) => message.id));
    const visibleMessages = (storedMessages ?? []).filter(
      (message) => message.status !== 'deleted' && !isMessageHidden(message, isHidden),
    );
    // A message is in both lists from the server's commit until its response arrives.
    return [...visibleMessages.reverse(), ...unsentMessages.filter(({ id }) => !storedIds.has(id))];
  }, [storedMessages, unsentMessages, isHidden]);

  const { updateOlderItem } = query;
  const hideDeletedMessage = useCallback(
    (id) => updateOlderItem(id, { status: 'deleted' }),
    [updateOlderItem],
  );

  return { query, messages, hideDeletedMessage };
}

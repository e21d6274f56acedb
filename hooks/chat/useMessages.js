import { useCallback, useEffect, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  fetchMessagesPage,
  getMessagesKey,
  MESSAGE_ORDER_FIELD,
  MESSAGE_PAGE_SIZE,
  subscribeToBlankedMessages,
  subscribeToNewestMessages,
} from '../../services/chat/messages';
import { isMessageHidden } from '../../utils/chat/conversationSummary';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { useLivePages } from './useLivePages';
import { useUnsentMessages } from './useUnsentMessages';

/** Returns the stored messages as `query`, and the visible ones as `messages`: oldest first, unsent last. */
export function useMessages(conversationId) {
  const { firestore } = useServices().firebase;
  const isHidden = useHiddenFilter();
  const unsentMessages = useUnsentMessages(conversationId);
  const fetchPage = useCallback(
    (cursor) => fetchMessagesPage(firestore, { conversationId, cursor }),
    [firestore, conversationId],
  );
  const query = useLivePages({
    queryKey: getMessagesKey(conversationId),
    orderField: MESSAGE_ORDER_FIELD,
    subscribe: (onData, onError) => subscribeToNewestMessages(firestore, conversationId, onData, onError),
    fetchPage,
  });

  const { data: storedMessages, updateItems } = query;

  // Deletion and removal are the only changes to a stored message, so one listener covers all older pages.
  const minSequence = storedMessages?.length > MESSAGE_PAGE_SIZE ? storedMessages.at(-1).sequence : null;
  useEffect(() => {
    if (minSequence === null) return undefined;
    // The first page's listener has the same access rule, and reports the same failure.
    const ignoreError = () => {};
    return subscribeToBlankedMessages(firestore, { conversationId, minSequence }, updateItems, ignoreError);
  }, [firestore, conversationId, minSequence, updateItems]);

  const messages = useMemo(() => {
    const storedIds = new Set(storedMessages?.map((message) => message.id));
    const visibleMessages = (storedMessages ?? []).filter(
      (message) => message.status !== 'deleted' && !isMessageHidden(message, isHidden),
    );
    // A message is in both lists from the server's commit until its response arrives.
    return [...visibleMessages.reverse(), ...unsentMessages.filter(({ id }) => !storedIds.has(id))];
  }, [storedMessages, unsentMessages, isHidden]);

  return { query, messages };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  CONVERSATION_ORDER_FIELD,
  CONVERSATIONS_KEY,
  fetchConversationsPage,
  subscribeToNewestConversations,
} from '../../services/chat/conversations';
import { useLivePages } from './useLivePages';

/** Returns the live first page, or undefined. While `isVisible` is false it listens, and causes no render. */
export function useNewestConversations({ isVisible }) {
  const { firestore } = useServices().firebase;
  const { uid, queryClient } = useAccount();
  const { isPro } = useMember();

  // Unlike useLiveQuery this holds no error state, whose updates would render. A change of `isPro` resets
  // every query, so it restarts the listener.
  useEffect(() => {
    const cachePage = (page) => queryClient.setQueryData(CONVERSATIONS_KEY, page);
    // The list's listener runs the same query, and reports the same failure.
    const ignoreError = () => {};
    return subscribeToNewestConversations(firestore, uid, cachePage, ignoreError);
  }, [firestore, uid, queryClient, isPro]);

  return useQuery({ queryKey: CONVERSATIONS_KEY, queryFn: skipToken, subscribed: isVisible }).data;
}

/** Returns the paged list. While `isVisible` is false it neither listens nor causes a render. */
export function useConversationPages({ isVisible }) {
  const { firestore } = useServices().firebase;
  const { uid } = useAccount();

  return useLivePages({
    queryKey: CONVERSATIONS_KEY,
    orderField: CONVERSATION_ORDER_FIELD,
    subscribe: (onData, onError) => subscribeToNewestConversations(firestore, uid, onData, onError),
    fetchPage: (cursor) => fetchConversationsPage(firestore, { userId: uid, cursor }),
    enabled: isVisible,
    subscribed: isVisible,
  });
}

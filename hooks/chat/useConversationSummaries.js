import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  CONVERSATION_ORDER_FIELD,
  CONVERSATIONS_KEY,
  fetchConversationsPage,
  subscribeToNewestConversations,
} from '../../services/chat/conversations';
import { LOCAL_READ_SEQUENCES_KEY } from '../../services/chat/readMarks';
import { summarizeConversation } from '../../utils/chat/conversationSummary';
import { useHiddenFilter } from '../safety/useHiddenFilter';
import { useLivePages } from './useLivePages';

/**
 * Returns the member's conversations as `query`, and as `summaries`, latest activity first: each one with
 * `isMuted` and the fields of summarizeConversation. While `isActive` is false nothing listens or renders.
 */
export function useConversationSummaries({ isActive = true } = {}) {
  const { firestore } = useServices().firebase;
  const { id: uid, mutedConversationIds } = useMember();
  const isHidden = useHiddenFilter();

  const query = useLivePages({
    queryKey: CONVERSATIONS_KEY,
    orderField: CONVERSATION_ORDER_FIELD,
    subscribe: (onData, onError) => subscribeToNewestConversations(firestore, uid, onData, onError),
    fetchPage: (cursor) => fetchConversationsPage(firestore, { userId: uid, cursor }),
    enabled: isActive,
    subscribed: isActive,
  });
  const { data: localReadSequences } = useQuery({
    queryKey: LOCAL_READ_SEQUENCES_KEY,
    queryFn: skipToken,
    subscribed: isActive,
  });

  const conversations = query.data;
  const summaries = useMemo(
    () =>
      conversations
        ?.map((conversation) => ({
          ...conversation,
          ...summarizeConversation(conversation, {
            uid,
            isHidden,
            localReadSequence: localReadSequences?.[conversation.id],
          }),
          isMuted: mutedConversationIds?.includes(conversation.id) ?? false,
        }))
        .sort((first, second) => second.activityAt - first.activityAt),
    [conversations, uid, isHidden, localReadSequences, mutedConversationIds],
  );

  return { query, summaries };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMember } from '../../context/AccountContext';
import { LOCAL_READ_SEQUENCES_KEY } from '../../services/chat/readMarks';
import { summarizeConversation } from '../../utils/chat/conversationSummary';
import { useHiddenFilter } from '../safety/useHiddenFilter';

/**
 * Returns `conversations`, latest activity first, each with `isMuted` and the fields of summarizeConversation.
 * While `isVisible` is false, a read mark causes no render.
 */
export function useConversationSummaries(conversations, { isVisible }) {
  const { id: uid, mutedConversationIds } = useMember();
  const isHidden = useHiddenFilter();

  const { data: localReadSequences } = useQuery({
    queryKey: LOCAL_READ_SEQUENCES_KEY,
    queryFn: skipToken,
    subscribed: isVisible,
  });

  return useMemo(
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
}

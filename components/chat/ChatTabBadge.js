import { useIsFocused } from '@react-navigation/native';

import { useNewestConversations } from '../../hooks/chat/useConversations';
import { useConversationSummaries } from '../../hooks/chat/useConversationSummaries';
import CountBadge from '../ui/CountBadge';

/** Counts the unread messages of the newest conversations, except the muted ones. */
export default function ChatTabBadge() {
  // The tab bar stays mounted under an open conversation, where each message would re-render the badge.
  const isVisible = useIsFocused();
  const firstPage = useNewestConversations({ isVisible });
  const summaries = useConversationSummaries(firstPage?.items, { isVisible }) ?? [];
  const unreadCount = summaries
    .filter((summary) => !summary.isMuted)
    .reduce((sum, summary) => sum + summary.unreadCount, 0);

  return unreadCount > 0 && <CountBadge count={unreadCount} />;
}

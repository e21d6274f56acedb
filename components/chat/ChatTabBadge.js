import { useConversationSummaries } from '../../hooks/chat/useConversationSummaries';
import CountBadge from '../ui/CountBadge';

/** Counts the unread messages of the newest conversations, except the muted ones. */
export default function ChatTabBadge() {
  const { summaries = [] } = useConversationSummaries();
  const unreadCount = summaries
    .filter((summary) => !summary.isMuted)
    .reduce((sum, summary) => sum + summary.unreadCount, 0);

  return unreadCount > 0 && <CountBadge count={unreadCount} />;
}

import { useOutboxItems } from '../../hooks/useOutbox';
import { isPostItem } from '../../services/posts/postDrafts';
import PendingPostCard from './PendingPostCard';

/** The member's unsent posts and edits, newest first. `postId` narrows them to the edits of one post. */
export default function PendingPosts({ postId }) {
  const items = useOutboxItems((item) => isPostItem(item) && (!postId || item.payload.postId === postId));
  return items.toReversed().map((item) => <PendingPostCard key={item.id} item={item} />);
}

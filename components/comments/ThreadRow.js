import { isPinRefused } from '../../services/comments/unsentComments';
import CommentNotice from './CommentNotice';
import CommentRow from './CommentRow';
import RefusedPinActions from './RefusedPinActions';
import UnsentCommentRow from './UnsentCommentRow';

/** Shows one row of buildThreadRows. */
export default function ThreadRow({ row, isHighlighted }) {
  if (row.type === 'notice') return <CommentNotice reason={row.reason} isReply={row.isReply} />;

  const { comment } = row;
  const isReply = row.type === 'reply';
  if (!comment.outboxItem)
    return <CommentRow comment={comment} isReply={isReply} isHighlighted={isHighlighted} />;

  const actions = isPinRefused(comment.outboxItem) && <RefusedPinActions item={comment.outboxItem} />;
  return <UnsentCommentRow comment={comment} isReply={isReply} actions={actions} />;
}

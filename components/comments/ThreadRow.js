import CommentNotice from './CommentNotice';
import CommentRow from './CommentRow';
import UnsentCommentRow from './UnsentCommentRow';

/** Shows one row of buildThreadRows. */
export default function ThreadRow({ row, isHighlighted = false }) {
  if (row.type === 'notice') return <CommentNotice reason={row.reason} isReply={row.isReply} />;

  const isReply = row.type === 'reply';
  if (row.comment.outboxItem) return <UnsentCommentRow comment={row.comment} isReply={isReply} />;
  return <CommentRow comment={row.comment} isReply={isReply} isHighlighted={isHighlighted} />;
}

/** Returns the comments of `lists` once each, oldest first. An earlier list wins when two hold the same id. */
export function mergeComments(lists) {
  const commentsById = new Map(
    lists.toReversed().flatMap((list) => list.map((comment) => [comment.id, comment])),
  );
  return [...commentsById.values()].sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns a queued `outboxItem` of the member `authorId` in the shape of a comment. */
export function toUnsentComment(outboxItem, authorId) {
  const { id, createdAt, payload } = outboxItem;
  return { ...payload, id, authorId, createdAt, parentId: payload.threadId, status: 'visible', outboxItem };
}

function createRow(comment, isReply) {
  return comment.status === 'visible'
    ? { id: comment.id, type: isReply ? 'reply' : 'comment', comment }
    : { id: comment.id, type: 'notice', reason: comment.status, isReply };
}

/**
 * Returns the list's rows: each top-level comment followed by its replies. A deleted or hidden comment is
 * left out, unless it has replies, which need a notice as their parent. A removed one is always a notice.
 */
export function buildThreadRows(comments, isCommentHidden) {
  const commentIds = new Set(comments.map(({ id }) => id));
  const isListed = (comment) => comment.status !== 'deleted' && !isCommentHidden(comment);
  const repliesByParentId = new Map();
  for (const reply of comments.filter(({ parentId }) => commentIds.has(parentId)).filter(isListed)) {
    repliesByParentId.set(reply.parentId, [...(repliesByParentId.get(reply.parentId) ?? []), reply]);
  }

  // A reply whose parent is not loaded starts a thread, so that an unsent text never leaves the screen.
  return comments
    .filter(({ parentId }) => !commentIds.has(parentId))
    .flatMap((comment) => {
      const replyRows = (repliesByParentId.get(comment.id) ?? []).map((reply) => createRow(reply, true));
      if (isListed(comment)) return [createRow(comment, false), ...replyRows];

      const reason = comment.status === 'deleted' ? 'deleted' : 'hidden';
      return replyRows.length > 0 ? [{ id: comment.id, type: 'notice', reason }, ...replyRows] : [];
    });
}

/**
 * Returns the pins of the comments that `rows` show on `version`. An unsent one has no number yet. A refused
 * one is left out, because its image may have been replaced.
 */
export function getThreadPins(rows, version) {
  return rows
    .filter(({ comment }) => comment?.pin && comment.version === version)
    .filter(({ comment }) => comment.outboxItem?.status !== 'refused')
    .map(({ comment }) => ({ ...comment.pin, id: comment.id, note: comment.body }));
}

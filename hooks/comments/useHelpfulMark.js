import { useAction } from '../useAction';
import { useOutbox, useOutboxItems } from '../useOutbox';

/** Returns the mark of `comment` as the post's author last set it, sent or not, and its toggle. */
export function useHelpfulMark(comment) {
  const outbox = useOutbox();
  const targetKey = `helpful:${comment.postId}:${comment.id}`;
  const queuedItem = useOutboxItems((item) => item.targetKey === targetKey).at(-1);
  const isHelpful = queuedItem?.payload.isHelpful ?? comment.isHelpful;

  const { runAction: toggleHelpful } = useAction(() =>
    outbox.enqueueItem({
      type: 'setCommentHelpful',
      targetKey,
      payload: { postId: comment.postId, commentId: comment.id, isHelpful: !isHelpful },
    }),
  );

  return { isHelpful, toggleHelpful };
}

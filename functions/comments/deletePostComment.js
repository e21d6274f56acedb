import { getFirestore } from 'firebase-admin/firestore';

import { defineCallable } from '../core/defineCallable.js';
import { requireDocument, runTransaction } from '../core/documents.js';
import { BLANK_COMMENT_FIELDS } from '../safety/reportTargets.js';
import {
  assertCommentAuthor,
  commentPathSchema,
  getCommentReference,
  toCommentResult,
} from './commentAccess.js';

// One each for the post's author and the answered member, and one for the helpful mark.
const COMMENT_ALERT_MAX_COUNT = 3;

function readCommentAlerts(transaction, { postId, commentId }) {
  return transaction.get(
    getFirestore()
      .collection('alerts')
      .where('refId', '==', postId)
      .where('commentId', '==', commentId)
      .limit(COMMENT_ALERT_MAX_COUNT),
  );
}

/**
 * Blanks the caller's comment and returns it. The document stays, so that its replies keep their thread
 * and a repeated create cannot bring it back. No gate applies: a lapsed member may delete their own comment.
 */
export const deletePostComment = defineCallable({
  access: 'member',
  schema: commentPathSchema,
  handler({ input, caller }) {
    return runTransaction(async (transaction) => {
      const reference = getCommentReference(input);
      const comment = await requireDocument(reference, transaction);
      assertCommentAuthor(caller, comment);
      if (comment.status !== 'visible') return toCommentResult(comment);

      const alerts = await readCommentAlerts(transaction, input);
      const changes = { ...BLANK_COMMENT_FIELDS, status: 'deleted' };
      transaction.update(reference, changes);
      alerts.forEach((alert) => transaction.delete(alert.ref));
      return toCommentResult({ ...comment, ...changes });
    });
  },
});

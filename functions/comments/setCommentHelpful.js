import { z } from 'zod';

import { recordActivity } from '../achievements/recordActivity.js';
import { assertNotBlocked } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { assertAuthor, requireWritablePost } from '../posts/postAccess.js';
import { isCritiqueOfAnother } from '../shared/comments.js';
import {
  assertCommentVisible,
  commentPathSchema,
  getCommentReference,
  toCommentResult,
} from './commentAccess.js';
import { setReplyAlert } from './setReplyAlert.js';

/** Clearing the mark and setting it again must not alert the critic each time. */
async function alertCriticOnce(transaction, { post, space, comment }) {
  const id = `helpful_${post.id}_${comment.id}`;
  await assertNotBlocked(post.authorId, comment.authorId, transaction);
  if (await readDocument(getReference('alerts', id), transaction)) return;

  const alert = { id, userId: comment.authorId, actorId: post.authorId, commentId: comment.id };
  setReplyAlert(transaction, { ...alert, variant: 'helpful', post, space });
}

/** Lets a post's author mark another member's critique as helpful, or clear the mark. Returns the comment. */
export const setCommentHelpful = defineCallable({
  access: 'member',
  schema: commentPathSchema.extend({ isHelpful: z.boolean() }),
  async handler({ input: { isHelpful, ...path }, caller }) {
    const critique = await runTransaction(async (transaction) => {
      const reference = getCommentReference(path);
      const { post, space } = await requireWritablePost({ caller, postId: path.postId, transaction });
      const comment = await requireDocument(reference, transaction);
      assertAuthor(caller, post);
      assertCommentVisible(comment);
      if (!isCritiqueOfAnother(comment)) {
        throw createRefusal('forbidden', `comment ${comment.id} is not a critique by another member`);
      }

      if (isHelpful && comment.authorId) await alertCriticOnce(transaction, { post, space, comment });
      transaction.update(reference, { isHelpful });
      return { ...comment, isHelpful };
    });

    if (isHelpful && critique.authorId) {
      const itemId = `${path.postId}_${critique.id}`;
      await recordActivity({ userId: critique.authorId, kind: 'helpfulCritique', itemId });
    }
    return toCommentResult(critique);
  },
});

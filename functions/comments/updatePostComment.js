import { Timestamp } from 'firebase-admin/firestore';

import { assertNotBlocked } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireDocument, runTransaction } from '../core/documents.js';
import { createTextSchema } from '../core/schemas.js';
import { requireWritablePost } from '../posts/postAccess.js';
import { COMMENT_MAX_LENGTH } from '../shared/limits.js';
import {
  assertCommentAuthor,
  assertCommentVisible,
  commentPathSchema,
  getCommentReference,
  toCommentResult,
} from './commentAccess.js';

/** Changes the text of the caller's comment and returns the comment. Its kind, version and pin are fixed. */
export const updatePostComment = defineCallable({
  access: 'member',
  schema: commentPathSchema.extend({ body: createTextSchema(COMMENT_MAX_LENGTH) }),
  handler({ input, caller }) {
    return runTransaction(async (transaction) => {
      const reference = getCommentReference(input);
      const { post } = await requireWritablePost({ caller, postId: input.postId, transaction });
      const comment = await requireDocument(reference, transaction);
      assertCommentAuthor(caller, comment);
      assertCommentVisible(comment);
      if (post.authorId) await assertNotBlocked(caller.id, post.authorId, transaction);
      if (comment.body === input.body) return toCommentResult(comment);

      const changes = { body: input.body, editedAt: Timestamp.now() };
      transaction.update(reference, changes);
      return toCommentResult({ ...comment, ...changes });
    });
  },
});

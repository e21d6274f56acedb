import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { recordActivity } from '../achievements/recordActivity.js';
import { assertNotBlocked } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createTextSchema, idSchema, pinSchema, urlSchema } from '../core/schemas.js';
import { requireWritablePost } from '../posts/postAccess.js';
import { COMMENT_KINDS, isCritiqueOfAnother } from '../shared/comments.js';
import { COMMENT_MAX_LENGTH } from '../shared/limits.js';
import { findPostVersion } from '../shared/postVersions.js';
import { MINUTE_MS } from '../shared/time.js';
import {
  assertCommentAuthor,
  commentPathSchema,
  getCommentReference,
  toCommentResult,
} from './commentAccess.js';
import { resolvePin } from './resolvePin.js';
import { setReplyAlert } from './setReplyAlert.js';

/** Returns the fields that position a comment which starts a thread. */
async function getTopLevelFields(transaction, { post, input: { kind, version, pin } }) {
  const postVersion = findPostVersion(post, version ?? post.version);
  if (!postVersion) {
    throw createRefusal('invalidInput', `version must be at most ${post.version}, received ${version}`);
  }
  const isPinned = kind === 'critique' && pin;
  return {
    parentId: null,
    kind,
    version: postVersion.version,
    pin: isPinned ? await resolvePin(transaction, { postId: post.id, postVersion, pin }) : null,
  };
}

/** Threads are one level deep, so an answer to a reply joins that reply's thread. */
function getReplyFields(parent) {
  return { parentId: parent.parentId ?? parent.id, kind: 'reply', version: parent.version, pin: null };
}

async function createComment(transaction, { caller, input }) {
  const { postId, commentId, parentId, body } = input;
  const { post, space } = await requireWritablePost({ caller, postId, transaction });
  const parent =
    parentId && (await requireDocument(getCommentReference({ postId, commentId: parentId }), transaction));

  const addresseeIds = [post.authorId, parent?.authorId].filter(Boolean);
  await Promise.all(addresseeIds.map((userId) => assertNotBlocked(caller.id, userId, transaction)));

  const comment = {
    ...(parent ? getReplyFields(parent) : await getTopLevelFields(transaction, { post, input })),
    postId,
    authorId: caller.id,
    body,
    status: 'visible',
    isHelpful: false,
    isByAuthor: caller.id === post.authorId,
    isByMentor: caller.role === 'mentor',
    createdAt: Timestamp.now(),
  };
  transaction.create(getCommentReference(input), comment);

  for (const userId of new Set(addresseeIds)) {
    const id = `comment_${postId}_${commentId}_${userId}`;
    setReplyAlert(transaction, {
      id,
      userId,
      actorId: caller.id,
      variant: comment.kind,
      commentId,
      post,
      space,
    });
  }
  return { ...comment, id: commentId };
}

/** Creates the comment `commentId` and returns it. A repeated call returns the stored comment unchanged. */
export const savePostComment = defineCallable({
  access: 'member',
  schema: commentPathSchema.extend({
    kind: z.enum(COMMENT_KINDS),
    body: createTextSchema(COMMENT_MAX_LENGTH),
    parentId: idSchema.nullish(),
    version: z.int().positive().nullish(),
    pin: pinSchema.extend({ imageUrl: urlSchema }).nullish(),
  }),
  rateLimit: { maxCount: 100, windowMs: 10 * MINUTE_MS },
  async handler({ input, caller }) {
    const comment = await runTransaction(async (transaction) => {
      const storedComment = await readDocument(getCommentReference(input), transaction);
      if (!storedComment) return createComment(transaction, { caller, input });

      assertCommentAuthor(caller, storedComment);
      return storedComment;
    });

    if (isCritiqueOfAnother(comment)) {
      await recordActivity({ userId: caller.id, kind: 'critique', itemId: `${input.postId}_${comment.id}` });
    }
    return toCommentResult(comment);
  },
});

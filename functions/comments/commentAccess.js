import { z } from 'zod';

import { getReference } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { toMillis } from '../shared/time.js';

export const commentPathSchema = z.object({ postId: idSchema, commentId: idSchema });

export function getCommentsCollection(postId) {
  return getReference('posts', postId).collection('comments');
}

export function getCommentReference({ postId, commentId }) {
  return getCommentsCollection(postId).doc(commentId);
}

export function assertCommentAuthor(caller, comment) {
  if (comment.authorId !== caller.id) {
    throw createRefusal('forbidden', `users/${caller.id} is not the author of comment ${comment.id}`);
  }
}

export function assertCommentVisible(comment) {
  if (comment.status !== 'visible') {
    throw createRefusal('commentUnavailable', `comment ${comment.id} has status ${comment.status}`);
  }
}

/** Returns `comment` as the app holds it, with its dates in milliseconds. */
export function toCommentResult(comment) {
  return { ...comment, createdAt: toMillis(comment.createdAt), editedAt: toMillis(comment.editedAt) };
}

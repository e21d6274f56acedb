import { toImageFields } from '../../../functions/shared/images.js';
import { adminFirestore, findDocuments } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { buildImage, createDocument } from '../core/factories.js';
import { waitUntil } from '../core/waitUntil.js';

/** Writes a comment as savePostComment would, without its alerts. The counters follow through a trigger. */
export function createComment(post, fields) {
  return createDocument(`posts/${post.id}/comments`, {
    postId: post.id,
    authorId: null,
    parentId: null,
    kind: 'critique',
    body: createId('Comment '),
    status: 'visible',
    version: post.version,
    pin: null,
    isHelpful: false,
    isByAuthor: fields?.authorId === post.authorId,
    isByMentor: false,
    createdAt: new Date(),
    ...fields,
  });
}

/** Calls savePostComment as `member`, and resolves to the stored comment. */
export function saveComment(member, post, fields) {
  return member.callFunction('savePostComment', {
    postId: post.id,
    commentId: createId('comment'),
    kind: 'critique',
    body: createId('Comment '),
    ...fields,
  });
}

export function getCommentPath(comment) {
  return `posts/${comment.postId}/comments/${comment.id}`;
}

/** Returns the `pin` argument of savePostComment for the first image of `post`. */
export function buildPin(post, fields) {
  return { imageIndex: 0, x: 0.25, y: 0.75, imageUrl: post.imageUrls[0], ...fields };
}

/** Replaces the images of `post` with a new one, as updatePost would. */
export function replacePostImage(post) {
  return adminFirestore.doc(`posts/${post.id}`).update(toImageFields([buildImage()]));
}

export function findPostAlerts(post, member) {
  return findDocuments('alerts', { refId: post.id, userId: member.uid });
}

/** Waits until `post` has a comment with this `body`, and returns it. */
export function waitForComment(post, body) {
  return waitUntil(async () => (await findDocuments(`posts/${post.id}/comments`, { body }))[0] ?? null);
}

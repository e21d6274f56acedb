import { assertCanAccess } from '../core/access.js';
import { getReference, readDocument, requireDocument } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';

function assertVisible(post) {
  if (post.status !== 'visible') {
    throw createRefusal('postUnavailable', `posts/${post.id} has status ${post.status}`);
  }
}

export function assertAuthor(caller, post) {
  if (post.authorId !== caller.id) {
    throw createRefusal('forbidden', `users/${caller.id} is not the author of posts/${post.id}`);
  }
}

/** Returns `{ post, space }` when `caller` is the author or passes the space's gate, whatever the status. */
export async function requireReadablePost({ caller, postId, transaction }) {
  const post = await requireDocument(getReference('posts', postId), transaction);
  const space = await readDocument(getReference('spaces', post.spaceId), transaction);
  if (post.authorId !== caller.id) assertCanAccess(caller, space);
  return { post, space };
}

/** For edits, revisions and comments: the post is visible, and the gate applies to its author too. */
export async function requireWritablePost({ caller, postId, transaction }) {
  const { post, space } = await requireReadablePost({ caller, postId, transaction });
  assertCanAccess(caller, space);
  assertVisible(post);
  return { post, space };
}

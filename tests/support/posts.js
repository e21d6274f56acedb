import { createDocument } from './factories.js';

/** Writes the like as its member's app would. The counter follows through a trigger. */
export function createLike(userId, postId) {
  return createDocument('likes', { id: `${userId}_${postId}`, userId, postId, createdAt: new Date() });
}

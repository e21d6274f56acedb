import { deleteDoc, doc, serverTimestamp, setDoc, waitForPendingWrites } from 'firebase/firestore';

import { buildPostFields } from '../../functions/shared/posts';
import { callFunction } from '../firebase/callFunction';
import { getErrorReason } from '../firebase/errors';

/** `post` holds the input of createGatedPost, and `isGated`, the gate of its space as the phone knows it. */
export async function createPost({ firestore, functions }, authorId, { isGated, ...post }) {
  if (!isGated) {
    try {
      const fields = { ...buildPostFields({ ...post, authorId }), createdAt: serverTimestamp() };
      return await setDoc(doc(firestore, 'posts', post.postId), fields);
    } catch (error) {
      // Rules deny a repeated create, a rate limit and a newly gated space alike. The function accepts the
      // first, and names its reason for refusing the others.
      if (getErrorReason(error) !== 'forbidden') throw error;
    }
  }
  return callFunction(functions, 'createGatedPost', post);
}

export function updatePost({ functions }, changes) {
  return callFunction(functions, 'updatePost', changes);
}

export function deletePost({ functions }, postId) {
  return callFunction(functions, 'deletePost', { postId });
}

/**
 * Deletes a discarded post if an earlier attempt published it after all. A `setDoc` cannot be cancelled,
 * and a response can be lost.
 */
export async function withdrawPost(firebase, postId) {
  await waitForPendingWrites(firebase.firestore);
  await deletePost(firebase, postId).catch((error) => {
    if (getErrorReason(error) !== 'notFound') throw error;
  });
}

/** Creates or deletes a like, save or follow. `target` is `{ postId }` or `{ spaceId }`. */
export function setRelation({ firestore }, { collectionName, userId, target, isOn }) {
  const reference = doc(firestore, collectionName, `${userId}_${target.postId ?? target.spaceId}`);
  return isOn ? setDoc(reference, { userId, ...target, createdAt: serverTimestamp() }) : deleteDoc(reference);
}

import { buildPostPreview } from '../../../functions/posts/postPreview.js';
import { buildPostFields } from '../../../functions/shared/posts.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { adminFirestore, waitForDocument, waitForTriggers } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument, createPost } from '../core/factories.js';

function createRelation(collectionName, userId, target) {
  const id = `${userId}_${target.postId ?? target.spaceId}`;
  return createDocument(collectionName, { id, userId, ...target, createdAt: new Date() });
}

/** Writes the like as its member's app would. The counter follows through a trigger. */
export function createLike(userId, postId) {
  return createRelation('likes', userId, { postId });
}

export function createSave(userId, postId) {
  return createRelation('saves', userId, { postId });
}

export function createFollow(userId, spaceId) {
  return createRelation('follows', userId, { spaceId });
}

/** As createPost, and waits for the preview, which is what a free member's lists read. */
export async function createListedPost(fields) {
  const post = await createPost(fields);
  await waitForDocument(`postPreviews/${post.id}`);
  return post;
}

/**
 * Fills a free member's feed of the public `space` with `count` posts, and returns them newest first. Only
 * the previews exist, because writing them fires no trigger.
 */
export async function createPreviews({ space, count, authorIds = [null], images = [] }) {
  const nowMs = Date.now();
  const batch = adminFirestore.batch();
  const previews = Array.from({ length: count }, (_, index) => {
    const post = buildPostFields({
      authorId: authorIds[index % authorIds.length],
      spaceId: space.id,
      kind: 'question',
      title: `Post ${index}`,
      body: createId('Body '),
      images,
      lang: 'en',
      feedbackTopics: [],
    });
    const preview = buildPostPreview({ ...post, createdAt: new Date(nowMs - index * MINUTE_MS) }, space);
    const id = createId('post');
    batch.set(adminFirestore.doc(`postPreviews/${id}`), preview);
    return { ...preview, id };
  });
  await batch.commit();
  return previews;
}

/** Empties every free member's feed, without the triggers that wiping the database would fire. */
export async function deletePreviews() {
  await waitForTriggers();
  await adminFirestore.recursiveDelete(adminFirestore.collection('postPreviews'));
}

import { FieldValue } from 'firebase-admin/firestore';

import { assertOwnMediaUrls, isBlockedPair } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createOptionalTextSchema, imagesSchema } from '../core/schemas.js';
import { assertAuthor, requireWritablePost } from '../posts/postAccess.js';
import { postIdSchema } from '../posts/schemas.js';
import { getImageFileUrls, toImageFields } from '../shared/images.js';
import { getPostFileUrls } from '../shared/posts.js';
import { VERSION_NOTE_MAX_LENGTH, canAddVersion, getPostVersions } from '../shared/postVersions.js';
import { HOUR_MS } from '../shared/time.js';
import { getCommentsCollection } from './commentAccess.js';
import { setReplyAlert } from './setReplyAlert.js';

const ALERTED_CRITIQUE_MAX_COUNT = 100;

/** Returns the authors of the newest critiques of `post`, except those on either side of a block. */
async function findCriticIds(post) {
  const { docs } = await getCommentsCollection(post.id)
    .where('kind', '==', 'critique')
    .where('status', '==', 'visible')
    .orderBy('createdAt', 'desc')
    .select('authorId')
    .limit(ALERTED_CRITIQUE_MAX_COUNT)
    .get();
  const criticIds = [...new Set(docs.map((critique) => critique.get('authorId')))].filter(Boolean);
  const blockedFlags = await Promise.all(criticIds.map((criticId) => isBlockedPair(post.authorId, criticId)));
  return criticIds.filter((_, index) => !blockedFlags[index]);
}

/** Makes `images` the next version of the caller's work, and alerts the members who gave critique. */
export const addPostVersion = defineCallable({
  access: 'member',
  schema: postIdSchema.extend({
    images: imagesSchema.min(1),
    note: createOptionalTextSchema(VERSION_NOTE_MAX_LENGTH),
  }),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
  async handler({ input: { postId, images, note }, caller }) {
    const imageFields = toImageFields(images);

    await runTransaction(async (transaction) => {
      const { post, space } = await requireWritablePost({ caller, postId, transaction });
      assertAuthor(caller, post);
      const currentUrls = getPostFileUrls(post);
      const addedUrls = getImageFileUrls(images).filter((url) => !currentUrls.includes(url));
      assertOwnMediaUrls(caller, addedUrls);

      // A version has at least one new upload, so a call without one is a repeated call.
      if (addedUrls.length === 0) return;
      if (!canAddVersion(post)) {
        throw createRefusal(
          'versionNotAllowed',
          `posts/${postId} is a ${post.kind} at version ${post.version}`,
        );
      }

      const criticIds = await findCriticIds(post);
      const version = post.version + 1;
      transaction.update(getReference('posts', postId), {
        ...imageFields,
        version,
        versionNote: note,
        versionCreatedAt: FieldValue.serverTimestamp(),
        previousVersions: getPostVersions(post),
      });
      for (const userId of criticIds) {
        const alert = { id: `revision_${postId}_${userId}`, userId, actorId: caller.id, variant: 'revision' };
        setReplyAlert(transaction, { ...alert, post: { ...post, ...imageFields }, space });
      }
    });
  },
});

import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { assertOwnMediaUrls } from '../core/access.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { imagesSchema } from '../core/schemas.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { getImageFileUrls, toImageFields } from '../shared/images.js';
import { getPostFileUrls } from '../shared/posts.js';
import { assertAuthor, requireWritablePost } from './postAccess.js';
import { editablePostSchema } from './schemas.js';

/** A pin names its image by index. This reads the comments, because `commentCount` lags behind them. */
async function assertImagesEditable(transaction, post) {
  const comments = await transaction.get(getReference('posts', post.id).collection('comments').limit(1));
  if (!comments.empty || post.version > 1) {
    throw createRefusal('imagesLocked', `posts/${post.id} has comments or versions, so its images are fixed`);
  }
}

/** Returns the image fields to write, and releases the files that `images` no longer uses. */
async function replaceImages(transaction, { caller, post, images }) {
  if (!images) return {};
  const imageFields = toImageFields(images);
  if (isDeepStrictEqual(imageFields.imageUrls, post.imageUrls)) return {};

  await assertImagesEditable(transaction, post);
  const currentUrls = getPostFileUrls(post);
  const nextUrls = getImageFileUrls(images);
  const addedUrls = nextUrls.filter((url) => !currentUrls.includes(url));
  const droppedUrls = currentUrls.filter((url) => !nextUrls.includes(url));
  assertOwnMediaUrls(caller, addedUrls);
  releaseMedia(transaction, droppedUrls);
  return imageFields;
}

/** Edits the caller's post. Without `images`, the post keeps the ones that it has. */
export const updatePost = defineCallable({
  access: 'member',
  schema: editablePostSchema.extend({ images: imagesSchema.nullish() }),
  async handler({ input: { postId, images, ...textFields }, caller }) {
    await runTransaction(async (transaction) => {
      const { post } = await requireWritablePost({ caller, postId, transaction });
      assertAuthor(caller, post);

      transaction.update(getReference('posts', postId), {
        ...textFields,
        ...(await replaceImages(transaction, { caller, post, images })),
        editedAt: FieldValue.serverTimestamp(),
      });
    });
  },
});

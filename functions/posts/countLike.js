import { FieldValue } from 'firebase-admin/firestore';

import { defineWriteTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { prepareLikeAlert, writeLikeAlert } from './likeAlert.js';

/** Keeps `likeCount` equal to the post's likes. A `countedLikes` marker records each like already counted. */
export const countLike = defineWriteTrigger({
  document: 'likes/{likeId}',
  async handler({ params, before, after }) {
    const { userId, postId } = after ?? before;
    const postReference = getReference('posts', postId);
    const markerReference = getReference('countedLikes', params.likeId);
    // Outlives the like, so that unliking and liking again does not alert the author twice.
    const alertMarkerReference = getReference('alertedLikes', params.likeId);

    // The post and its alert are read outside the transaction: every like of the post writes them, and
    // transactions that each held a read lock on them would abort one another.
    const post = await readDocument(postReference);
    if (!post) return;
    const likeAlert = after && (await prepareLikeAlert(post, userId));

    await runTransaction(async (transaction) => {
      const [like, marker, alertMarker] = await transaction.getAll(
        getReference('likes', params.likeId),
        markerReference,
        alertMarkerReference,
      );
      if (like.exists === marker.exists) return;

      transaction.update(postReference, { likeCount: FieldValue.increment(like.exists ? 1 : -1) });
      if (like.exists) transaction.create(markerReference, { postId });
      else transaction.delete(markerReference);
      if (like.exists && likeAlert && !alertMarker.exists) {
        writeLikeAlert(transaction, likeAlert);
        transaction.create(alertMarkerReference, { userId });
      }
    });
  },
});

import { FieldValue } from 'firebase-admin/firestore';

import { setAlert } from '../alerts/setAlert.js';
import { isBlockedPair } from '../core/access.js';
import { getReference, readDocument } from '../core/documents.js';
import { isGated } from '../shared/entitlement.js';
import { getImages } from '../shared/images.js';

/** A post has one like alert, which names the latest member to like it. */
export function getLikeAlertId(postId) {
  return `like_${postId}`;
}

/**
 * Returns `{ alert, isUnread }` for a new like of `post` by `actorId`, or null when its author should not
 * be alerted. `isUnread` says that the author has yet to read the post's current alert.
 */
export async function prepareLikeAlert(post, actorId) {
  if (post.status !== 'visible' || !post.authorId || post.authorId === actorId) return null;

  const id = getLikeAlertId(post.id);
  const [currentAlert, space, isBlocked] = await Promise.all([
    readDocument(getReference('alerts', id)),
    readDocument(getReference('spaces', post.spaceId)),
    isBlockedPair(post.authorId, actorId),
  ]);
  if (isBlocked) return null;

  const [cover] = isGated(space) ? [] : getImages(post);
  return {
    isUnread: currentAlert?.read === false,
    alert: {
      id,
      userId: post.authorId,
      type: 'like',
      refId: post.id,
      actorId,
      likeCount: post.likeCount + 1,
      title: post.title,
      thumbUrl: cover?.thumbUrl ?? null,
    },
  };
}

/** An unread alert is updated in place, so a burst of likes sends one push. */
export function writeLikeAlert(transaction, { alert, isUnread }) {
  if (!isUnread) return setAlert(transaction, alert);

  const { id, actorId, likeCount } = alert;
  transaction.update(getReference('alerts', id), {
    actorId,
    likeCount,
    createdAt: FieldValue.serverTimestamp(),
  });
}

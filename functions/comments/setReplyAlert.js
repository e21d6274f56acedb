import { setAlert } from '../alerts/setAlert.js';
import { isGated } from '../shared/entitlement.js';
import { getImages } from '../shared/images.js';

/** `alert` holds `id`, `userId`, `actorId`, `variant` and, for an alert about a comment, `commentId`. */
export function setReplyAlert(transaction, { post, space, ...alert }) {
  const [cover] = isGated(space) ? [] : getImages(post);
  setAlert(transaction, {
    ...alert,
    type: 'reply',
    refId: post.id,
    title: post.title,
    thumbUrl: cover?.thumbUrl ?? null,
  });
}

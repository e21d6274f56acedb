import { createRefusal } from '../core/refusal.js';
import { VERSION_PIN_MAX_COUNT } from '../shared/comments.js';
import { getCommentsCollection } from './commentAccess.js';

async function readLastPinNumber(transaction, { postId, version }) {
  const { docs } = await transaction.get(
    getCommentsCollection(postId).where('version', '==', version).orderBy('pin.number', 'desc').limit(1),
  );
  return docs[0]?.get('pin.number') ?? 0;
}

/**
 * Returns the numbered pin to store. A critique may make no sense without its pin, so a pin that cannot be
 * stored refuses the whole comment, and its author decides what to do with the text.
 */
export async function resolvePin(transaction, { postId, postVersion, pin }) {
  const { imageUrl, ...point } = pin;
  const { version, imageUrls } = postVersion;
  if (imageUrls[point.imageIndex] !== imageUrl) {
    throw createRefusal(
      'pinImageReplaced',
      `pin.imageUrl must be image ${point.imageIndex} of version ${version}, received ${imageUrl}`,
    );
  }

  const lastNumber = await readLastPinNumber(transaction, { postId, version });
  if (lastNumber >= VERSION_PIN_MAX_COUNT) {
    throw createRefusal(
      'pinLimitReached',
      `version ${version} of posts/${postId} has ${VERSION_PIN_MAX_COUNT} pins`,
    );
  }
  return { ...point, number: lastNumber + 1 };
}

import { VERSION_PIN_MAX_COUNT } from '../shared/comments.js';
import { getCommentsCollection } from './commentAccess.js';

async function readLastPinNumber(transaction, { postId, version }) {
  const { docs } = await transaction.get(
    getCommentsCollection(postId).where('version', '==', version).orderBy('pin.number', 'desc').limit(1),
  );
  return docs[0]?.get('pin.number') ?? 0;
}

/**
 * Returns the numbered pin to store, or null when `pin` cannot be placed: its image was replaced while the
 * comment waited offline, or the version has no pin left. The comment is worth keeping in both cases.
 */
export async function resolvePin(transaction, { postId, postVersion, pin }) {
  const { imageUrl, ...point } = pin;
  if (postVersion.imageUrls[point.imageIndex] !== imageUrl) return null;

  const lastNumber = await readLastPinNumber(transaction, { postId, version: postVersion.version });
  return lastNumber < VERSION_PIN_MAX_COUNT ? { ...point, number: lastNumber + 1 } : null;
}

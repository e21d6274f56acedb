import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { HOUR_MS, toMillis } from '../shared/time.js';

export const POSTING_RATE_LIMIT = { maxCount: 20, windowMs: HOUR_MS };

export function assertPostingAllowed(user) {
  const retryAfterMs = (toMillis(user.postingBlockedUntil) ?? 0) - Date.now();
  if (retryAfterMs > 0) {
    throw createRefusal('rateLimited', `users/${user.id} may post again in ${retryAfterMs} ms`, {
      retryAfterMs,
    });
  }
}

/**
 * Rules cannot count, so this sets `postingBlockedUntil` for them to check. The value derives from the
 * stored posts alone, which makes a repeated call harmless.
 */
export async function updatePostingBlock(authorId) {
  const { maxCount, windowMs } = POSTING_RATE_LIMIT;
  const { docs: recentPosts } = await getFirestore()
    .collection('posts')
    .where('authorId', '==', authorId)
    .where('createdAt', '>', Timestamp.fromMillis(Date.now() - windowMs))
    .orderBy('createdAt', 'desc')
    .select('createdAt')
    .limit(maxCount)
    .get();
  if (recentPosts.length < maxCount) return;

  const blockedUntilMs = toMillis(recentPosts.at(-1).get('createdAt')) + windowMs;
  await runTransaction(async (transaction) => {
    const reference = getReference('users', authorId);
    const user = await readDocument(reference, transaction);
    if (user && blockedUntilMs > (toMillis(user.postingBlockedUntil) ?? 0)) {
      transaction.update(reference, { postingBlockedUntil: Timestamp.fromMillis(blockedUntilMs) });
    }
  });
}

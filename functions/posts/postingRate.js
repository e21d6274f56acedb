import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { HOUR_MS, toMillis } from '../shared/time.js';

export const POSTING_RATE_LIMIT = { maxCount: 20, windowMs: HOUR_MS };

/** Returns when `authorId` may post again, or 0 when they have fewer than `maxCount` posts in the window. */
async function readBlockedUntilMs(authorId, transaction) {
  const { maxCount, windowMs } = POSTING_RATE_LIMIT;
  const recentPostsQuery = getFirestore()
    .collection('posts')
    .where('authorId', '==', authorId)
    .where('createdAt', '>', Timestamp.fromMillis(Date.now() - windowMs))
    .orderBy('createdAt', 'desc')
    .select('createdAt')
    .limit(maxCount);
  const { docs } = await (transaction ? transaction.get(recentPostsQuery) : recentPostsQuery.get());
  return docs.length < maxCount ? 0 : toMillis(docs.at(-1).get('createdAt')) + windowMs;
}

/** Counts the posts inside `transaction`, because `user.postingBlockedUntil` lags behind parallel calls. */
export async function assertPostingAllowed(transaction, user) {
  const blockedUntilMs = Math.max(
    toMillis(user.postingBlockedUntil) ?? 0,
    await readBlockedUntilMs(user.id, transaction),
  );
  const retryAfterMs = blockedUntilMs - Date.now();
  if (retryAfterMs > 0) {
    throw createRefusal('rateLimited', `users/${user.id} may post again in ${retryAfterMs} ms`, {
      retryAfterMs,
    });
  }
}

/**
 * Rules cannot count, so this sets `postingBlockedUntil` for them to check. The value derives from the
 * stored posts alone, which makes the call idempotent.
 */
export async function updatePostingBlock(authorId) {
  const blockedUntilMs = await readBlockedUntilMs(authorId);
  if (blockedUntilMs === 0) return;

  await runTransaction(async (transaction) => {
    const reference = getReference('users', authorId);
    const user = await readDocument(reference, transaction);
    if (user && blockedUntilMs > (toMillis(user.postingBlockedUntil) ?? 0)) {
      transaction.update(reference, { postingBlockedUntil: Timestamp.fromMillis(blockedUntilMs) });
    }
  });
}

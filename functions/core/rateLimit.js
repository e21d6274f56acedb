import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getReference, readDocument } from './documents.js';
import { createRefusal } from './refusal.js';

/**
 * Counts one call by `subjectId` (a uid, or a hash for signed-out callers) in the current fixed window,
 * and refuses it beyond `maxCount`. An increment takes no lock, so a member's parallel calls do not queue.
 */
export async function enforceRateLimit({ action, subjectId, maxCount, windowMs }) {
  const windowIndex = Math.floor(Date.now() / windowMs);
  const windowEndMs = (windowIndex + 1) * windowMs;
  const reference = getReference('rateLimits', `${action}_${subjectId}_${windowIndex}`);

  await reference.set(
    { subjectId, count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
  const { count } = await readDocument(reference);
  if (count > maxCount) {
    throw createRefusal('rateLimited', `${action} allows ${maxCount} calls per ${windowMs} ms`, {
      retryAfterMs: windowEndMs - Date.now(),
    });
  }
}

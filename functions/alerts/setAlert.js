import { FieldValue } from 'firebase-admin/firestore';

import { getReference } from '../core/documents.js';

/**
 * Writes an unread alert in `transaction`, unless `actorId` is the recipient. `id` is deterministic, so a
 * repeated event cannot raise a second alert.
 */
export function setAlert(transaction, { id, userId, type, refId, actorId = null, ...details }) {
  if (!userId || actorId === userId) return;

  transaction.set(getReference('alerts', id), {
    ...details,
    userId,
    type,
    refId,
    actorId,
    read: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}

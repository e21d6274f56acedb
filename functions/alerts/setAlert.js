import { FieldValue } from 'firebase-admin/firestore';

import { getReference } from '../core/documents.js';

/**
 * Writes an unread alert in `transaction` and queues its push, unless `actorId` is the recipient. `id` is
 * deterministic, so a repeated event cannot raise a second alert.
 */
export function setAlert(transaction, { id, userId, type, refId, actorId = null, ...details }) {
  if (!userId || actorId === userId) return;

  const createdAt = FieldValue.serverTimestamp();
  transaction.set(getReference('alerts', id), {
    ...details,
    userId,
    type,
    refId,
    actorId,
    read: false,
    createdAt,
  });

  // The phone shows a session reminder as a local notification, so a push would be a second one.
  if (type !== 'reminder') transaction.set(getReference('alertPushJobs', id), { createdAt });
}

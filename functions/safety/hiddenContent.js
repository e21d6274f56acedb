import { isDeepStrictEqual } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { isBlockedPair } from '../core/access.js';
import { defineWriteTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { UNREAD_ALERT_MAX_COUNT } from '../shared/alerts.js';
import { HIDDEN_MEMBER_MAX_COUNT } from '../shared/safety.js';

/** The field by which an alert points at each type of target. Messages raise no alerts. */
const ALERT_FIELDS_BY_TARGET_TYPE = { post: 'refId', comment: 'commentId', user: 'actorId' };

/** Returns `field` of the newest documents of `relationsQuery`. */
async function readUserIds(transaction, relationsQuery, field) {
  const { docs } = await transaction.get(
    relationsQuery.orderBy('createdAt', 'desc').limit(HIDDEN_MEMBER_MAX_COUNT),
  );
  return docs.map((snapshot) => snapshot.get(field));
}

/** Sets `hiddenUserIds` to the members whom `userId` blocks, is blocked by, or has reported. */
function updateHiddenUserIds(userId) {
  const reference = getReference('users', userId);

  return runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (!user || user.status === 'deleted') return;

    const blocks = getFirestore().collection('blocks');
    const peerIds = await Promise.all([
      readUserIds(transaction, blocks.where('blockerId', '==', userId), 'blockedId'),
      readUserIds(transaction, blocks.where('blockedId', '==', userId), 'blockerId'),
      readUserIds(
        transaction,
        reference.collection('hiddenTargets').where('targetType', '==', 'user'),
        'targetId',
      ),
    ]);
    const hiddenUserIds = [...new Set(peerIds.flat())].sort();
    if (!isDeepStrictEqual(hiddenUserIds, user.hiddenUserIds)) {
      transaction.update(reference, { hiddenUserIds });
    }
  });
}

/** A hidden alert cannot be opened, so it must not stay in the unread count or on the app icon. */
function markAlertsRead(userId, { field, value }) {
  const unreadAlertsQuery = getFirestore()
    .collection('alerts')
    .where('userId', '==', userId)
    .where(field, '==', value)
    .where('read', '==', false)
    .limit(UNREAD_ALERT_MAX_COUNT);

  return runTransaction(async (transaction) => {
    const alerts = await transaction.get(unreadAlertsQuery);
    alerts.forEach((snapshot) => transaction.update(snapshot.ref, { read: true }));
  });
}

/** Recomputes what both members hide, whenever a block between them is written or deleted. */
export const applyBlock = defineWriteTrigger({
  document: 'blocks/{blockId}',
  async handler({ before, after }) {
    const { blockerId, blockedId } = after ?? before;

    if (await isBlockedPair(blockerId, blockedId)) {
      await markAlertsRead(blockerId, { field: 'actorId', value: blockedId });
      await markAlertsRead(blockedId, { field: 'actorId', value: blockerId });
    }
    await updateHiddenUserIds(blockerId);
    await updateHiddenUserIds(blockedId);
  },
});

/** A report hides its target from the reporter alone. A member stays hidden until the reporter undoes it. */
export const applyHiddenTarget = defineWriteTrigger({
  document: 'users/{userId}/hiddenTargets/{hiddenTargetId}',
  async handler({ params: { userId }, before, after }) {
    const { targetType, targetId } = after ?? before;
    const field = ALERT_FIELDS_BY_TARGET_TYPE[targetType];

    if (after && field) await markAlertsRead(userId, { field, value: targetId });
    if (targetType === 'user') await updateHiddenUserIds(userId);
  },
});

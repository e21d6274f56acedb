import { isDeepStrictEqual } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { isBlockedPair } from '../core/access.js';
import { defineWriteTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { UNREAD_ALERT_MAX_COUNT } from '../shared/alerts.js';
import { HIDDEN_BLOCK_MAX_COUNT } from '../shared/safety.js';

async function readBlockedPeerIds(transaction, { userId, ownField, peerField }) {
  const { docs } = await transaction.get(
    getFirestore()
      .collection('blocks')
      .where(ownField, '==', userId)
      .orderBy('createdAt', 'desc')
      .limit(HIDDEN_BLOCK_MAX_COUNT),
  );
  return docs.map((snapshot) => snapshot.get(peerField));
}

function updateHiddenUserIds(userId) {
  const reference = getReference('users', userId);

  return runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (!user || user.status === 'deleted') return;

    const peerIds = await Promise.all([
      readBlockedPeerIds(transaction, { userId, ownField: 'blockerId', peerField: 'blockedId' }),
      readBlockedPeerIds(transaction, { userId, ownField: 'blockedId', peerField: 'blockerId' }),
    ]);
    const hiddenUserIds = [...new Set(peerIds.flat())].sort();
    if (!isDeepStrictEqual(hiddenUserIds, user.hiddenUserIds))
      transaction.update(reference, { hiddenUserIds });
  });
}

/** A hidden alert cannot be opened, so it must not stay in the unread count or on the app icon. */
function markAlertsRead({ userId, actorId }) {
  const unreadAlertsQuery = getFirestore()
    .collection('alerts')
    .where('userId', '==', userId)
    .where('actorId', '==', actorId)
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
      await markAlertsRead({ userId: blockerId, actorId: blockedId });
      await markAlertsRead({ userId: blockedId, actorId: blockerId });
    }
    await updateHiddenUserIds(blockerId);
    await updateHiddenUserIds(blockedId);
  },
});

import { adminFirestore } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument } from '../core/factories.js';

function buildAlert(userId, fields) {
  return {
    userId,
    type: 'review',
    refId: createId('challenge'),
    score: 4,
    actorId: null,
    read: false,
    createdAt: new Date(),
    ...fields,
  };
}

/** Writes an unread alert without queuing a push. */
export function createAlert(member, fields) {
  return createDocument('alerts', buildAlert(member.uid, fields));
}

/** Writes `alertCount` unread alerts, a millisecond apart. `buildFields(index)` counts from the newest. */
export async function createAlerts(member, alertCount, buildFields = () => ({})) {
  const nowMs = Date.now();
  const batch = adminFirestore.batch();
  for (let index = 0; index < alertCount; index += 1) {
    const alert = buildAlert(member.uid, { createdAt: new Date(nowMs - index), ...buildFields(index) });
    batch.create(adminFirestore.collection('alerts').doc(), alert);
  }
  await batch.commit();
}

export async function countUnreadAlerts(member) {
  const unreadQuery = adminFirestore
    .collection('alerts')
    .where('userId', '==', member.uid)
    .where('read', '==', false);
  return (await unreadQuery.count().get()).data().count;
}

/** Returns the token. */
export async function createDeviceToken(member, { token = createId('token'), updatedAt = new Date() } = {}) {
  const id = `${member.uid}_${token}`;
  await createDocument('deviceTokens', { id, userId: member.uid, token, platform: 'ios', updatedAt });
  return token;
}

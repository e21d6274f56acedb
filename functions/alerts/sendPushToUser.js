import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getTokensValidAfterSec } from '../accounts/revokeAccess.js';
import { getReference, readDocument } from '../core/documents.js';
import { isNotificationEnabled, UNREAD_ALERT_MAX_COUNT } from '../shared/alerts.js';
import { SECOND_MS, toMillis } from '../shared/time.js';

const DEVICE_MAX_COUNT = 10;

async function fetchDeviceTokens(userId) {
  const { docs } = await getFirestore()
    .collection('deviceTokens')
    .where('userId', '==', userId)
    .orderBy('updatedAt', 'desc')
    .limit(DEVICE_MAX_COUNT)
    .get();
  if (docs.length === 0) return [];

  // A password reset ends every session. A phone that signs in again stores its token again.
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  const validAfterMs = getTokensValidAfterSec(users[0] ?? {}) * SECOND_MS;
  return docs
    .filter((snapshot) => toMillis(snapshot.get('updatedAt')) >= validAfterMs)
    .map((snapshot) => ({ token: snapshot.get('token'), platform: snapshot.get('platform') }));
}

async function countUnreadAlerts({ id, hiddenUserIds = [] }) {
  const unreadQuery = getFirestore()
    .collection('alerts')
    .where('userId', '==', id)
    .where('read', '==', false)
    .orderBy('createdAt', 'desc')
    .limit(UNREAD_ALERT_MAX_COUNT);
  // A count costs one read, where filtering costs one per alert.
  if (hiddenUserIds.length === 0) return (await unreadQuery.count().get()).data().count;

  const { docs } = await unreadQuery.select('actorId').get();
  return docs.filter((snapshot) => !hiddenUserIds.includes(snapshot.get('actorId'))).length;
}

/**
 * Sends `buildMessage(locale)`, a `{ title, body }`, to the phones of `userId`, unless the account is not
 * active, `notificationSettings[settingKey]` is off or the member hides `actorId`. A tap opens `data`, a
 * `{ routeName, params }`, and marks the alert `data.alertId` read if there is one.
 */
export async function sendPushToUser({ userId, actorId, settingKey, buildMessage, data, dependencies }) {
  const tokens = await fetchDeviceTokens(userId);
  if (tokens.length === 0) return;

  const user = await readDocument(getReference('users', userId));
  if (user?.status !== 'active' || !isNotificationEnabled(user, settingKey)) return;
  if (user.hiddenUserIds?.includes(actorId)) return;

  const { title, body } = buildMessage(user.locale);
  await dependencies.sendPush({ tokens, title, body, data, badge: await countUnreadAlerts(user) });
}

import { getFirestore } from 'firebase-admin/firestore';

import { getReference, readDocument } from '../core/documents.js';
import { isNotificationEnabled, UNREAD_ALERT_MAX_COUNT } from '../shared/alerts.js';

const DEVICE_MAX_COUNT = 10;

async function fetchDeviceTokens(userId) {
  const { docs } = await getFirestore()
    .collection('deviceTokens')
    .where('userId', '==', userId)
    .orderBy('updatedAt', 'desc')
    .limit(DEVICE_MAX_COUNT)
    .get();
  return docs.map((snapshot) => ({ token: snapshot.get('token'), platform: snapshot.get('platform') }));
}

async function countUnreadAlerts(user) {
  const { docs } = await getFirestore()
    .collection('alerts')
    .where('userId', '==', user.id)
    .where('read', '==', false)
    .orderBy('createdAt', 'desc')
    .select('actorId')
    .limit(UNREAD_ALERT_MAX_COUNT)
    .get();
  return docs.filter((snapshot) => !user.hiddenUserIds?.includes(snapshot.get('actorId'))).length;
}

/**
 * Sends `buildMessage(locale)`, a `{ title, body }`, to the phones of `userId`, unless the account is not
 * active, `notificationSettings[settingKey]` is off or the member hides `actorId`. A tap opens `data`, a
 * `{ routeName, params }`.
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

import { collection, doc, limit, orderBy, query, updateDoc, where } from 'firebase/firestore';

import { UNREAD_ALERT_MAX_COUNT } from '../../functions/shared/alerts';
import { fetchPage, subscribeToDocuments } from '../firebase/documents';

export const ALERT_PAGES_KEY = ['alerts', 'pages'];
export const UNREAD_ALERTS_KEY = ['alerts', 'unread'];

function createAlertsQuery(firestore, uid) {
  return query(collection(firestore, 'alerts'), where('userId', '==', uid));
}

export function fetchAlertsPage(firestore, { uid, cursor }) {
  return fetchPage(createAlertsQuery(firestore, uid), { orderField: 'createdAt', cursor });
}

/** Reports the newest unread alerts of `uid`, at most UNREAD_ALERT_MAX_COUNT. */
export function subscribeToUnreadAlerts(firestore, uid, onData, onError) {
  const unreadQuery = query(
    createAlertsQuery(firestore, uid),
    where('read', '==', false),
    orderBy('createdAt', 'desc'),
    limit(UNREAD_ALERT_MAX_COUNT),
  );
  return subscribeToDocuments(unreadQuery, onData, onError);
}

export function markAlertRead(firestore, alertId) {
  return updateDoc(doc(firestore, 'alerts', alertId), { read: true });
}

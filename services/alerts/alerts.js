import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { UNREAD_ALERT_MAX_COUNT } from '../../functions/shared/alerts';
import { fetchPage, subscribeToDocuments } from '../firebase/documents';
import { getErrorReason } from '../firebase/errors';

const NEWEST_UNREAD_COUNT = 8;

/** The prefix of the two results that are fetched again when the unread alerts change. */
export const ALERTS_KEY = ['alerts'];
export const ALERT_PAGES_KEY = [...ALERTS_KEY, 'pages'];
export const UNREAD_TOTAL_KEY = [...ALERTS_KEY, 'unreadTotal'];
export const NEWEST_UNREAD_KEY = ['newestUnreadAlerts'];

function createAlertsQuery(firestore, uid) {
  return query(collection(firestore, 'alerts'), where('userId', '==', uid));
}

export function fetchAlertsPage(firestore, { uid, cursor }) {
  return fetchPage(createAlertsQuery(firestore, uid), { orderField: 'createdAt', cursor });
}

function createUnreadQuery(firestore, uid, maxCount) {
  return query(
    createAlertsQuery(firestore, uid),
    where('read', '==', false),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}

/** Reports `{ alerts, hasOlder }`; `hasOlder` says that more unread alerts may follow these. */
export function subscribeToNewestUnreadAlerts(firestore, uid, onData, onError) {
  return subscribeToDocuments(
    createUnreadQuery(firestore, uid, NEWEST_UNREAD_COUNT),
    (alerts) => onData({ alerts, hasOlder: alerts.length === NEWEST_UNREAD_COUNT }),
    onError,
  );
}

/** Stops counting at UNREAD_ALERT_MAX_COUNT. */
export async function countUnreadAlerts(firestore, uid) {
  const snapshot = await getCountFromServer(createUnreadQuery(firestore, uid, UNREAD_ALERT_MAX_COUNT));
  return snapshot.data().count;
}

export async function markAlertRead(firestore, alertId) {
  try {
    await updateDoc(doc(firestore, 'alerts', alertId), { read: true });
  } catch (error) {
    // The rules deny the update of an alert that was deleted with its post or comment.
    if (getErrorReason(error) !== 'forbidden') throw error;
  }
}

import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  ALERTS_KEY,
  countUnreadAlerts,
  NEWEST_UNREAD_KEY,
  subscribeToNewestUnreadAlerts,
  UNREAD_TOTAL_KEY,
} from '../../services/alerts/alerts';
import { countOlderUnreadAlerts } from '../../utils/alerts/alertRows';
import { useLiveQuery } from '../useLiveQuery';
import { useAlertFilters } from './useAlertFilters';

/** The app's one listener on alerts. Every new alert is unread, so it also refreshes the list and the total. */
export function useUnreadAlertsListener() {
  const { firestore } = useServices().firebase;
  const { uid, queryClient } = useAccount();

  function subscribeToAlerts(onData, onError) {
    function handleAlerts(newestUnread) {
      onData(newestUnread);
      queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
    }
    return subscribeToNewestUnreadAlerts(firestore, uid, handleAlerts, onError);
  }

  useLiveQuery({ queryKey: NEWEST_UNREAD_KEY, subscribe: subscribeToAlerts });
}

/**
 * Returns `{ unreadCount, newestAlert }`, both undefined before the listener's first result. The newest
 * unread alerts are filtered here; the older ones are only counted, which costs one read.
 */
export function useUnreadAlerts() {
  const { firestore } = useServices().firebase;
  const { uid } = useAccount();
  const { isVisible, isUnread, unsentReadMarks } = useAlertFilters();
  const { data: newestUnread } = useQuery({
    queryKey: NEWEST_UNREAD_KEY,
    queryFn: skipToken,
    enabled: false,
  });
  const { data: unreadTotal } = useQuery({
    queryKey: UNREAD_TOTAL_KEY,
    queryFn: () => countUnreadAlerts(firestore, uid),
    enabled: newestUnread?.hasOlder === true,
  });
  if (!newestUnread) return {};

  const { alerts } = newestUnread;
  const newestCount = alerts.filter((alert) => isVisible(alert) && isUnread(alert)).length;
  const olderCount = countOlderUnreadAlerts({ ...newestUnread, unreadTotal, unsentReadMarks });
  return { unreadCount: newestCount + olderCount, newestAlert: alerts[0] };
}

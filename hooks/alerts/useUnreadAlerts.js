import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { ALERT_PAGES_KEY, subscribeToUnreadAlerts, UNREAD_ALERTS_KEY } from '../../services/alerts/alerts';
import { useLiveQuery } from '../useLiveQuery';
import { useAlertFilters } from './useAlertFilters';

/** The app's one listener on alerts. Every new alert is unread, so it also keeps the paged list live. */
export function useUnreadAlertsListener() {
  const { firestore } = useServices().firebase;
  const { uid, queryClient } = useAccount();

  function subscribe(onData, onError) {
    function handleAlerts(alerts) {
      onData(alerts);
      queryClient.invalidateQueries({ queryKey: ALERT_PAGES_KEY });
    }
    return subscribeToUnreadAlerts(firestore, uid, handleAlerts, onError);
  }

  useLiveQuery({ queryKey: UNREAD_ALERTS_KEY, subscribe });
}

/** Returns the visible unread alerts, newest first, or undefined before the listener's first result. */
export function useUnreadAlerts() {
  const { data: alerts } = useQuery({ queryKey: UNREAD_ALERTS_KEY, queryFn: skipToken, enabled: false });
  const { isVisible, isUnread } = useAlertFilters();
  return alerts?.filter((alert) => isVisible(alert) && isUnread(alert));
}

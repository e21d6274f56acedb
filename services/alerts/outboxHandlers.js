import { isCoveredByReadMark } from '../../utils/alerts/alertRows';
import { mapPageItems } from '../../utils/pagedData';
import { callFunction } from '../firebase/callFunction';
import { ALERT_PAGES_KEY, ALERTS_KEY, markAlertRead, NEWEST_UNREAD_KEY, UNREAD_TOTAL_KEY } from './alerts';

function applyReadMark({ payload: readMark, queryClient }) {
  const markCoveredAlerts = (alerts) =>
    alerts.map((alert) => (isCoveredByReadMark(alert, readMark) ? { ...alert, read: true } : alert));

  queryClient.setQueryData(
    NEWEST_UNREAD_KEY,
    (data) => data && { ...data, alerts: markCoveredAlerts(data.alerts) },
  );
  queryClient.setQueryData(ALERT_PAGES_KEY, (data) => mapPageItems(data, markCoveredAlerts));
  if (readMark.alertId === null) queryClient.setQueryData(UNREAD_TOTAL_KEY, 0);
  queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
}

export default {
  /** The payload is a read mark; see isCoveredByReadMark. */
  markAlertsRead: {
    isBackground: true,
    keepsLastOnly: true,
    sendItem: ({ payload: { alertId, untilMs }, firebase }) =>
      alertId
        ? markAlertRead(firebase.firestore, alertId)
        : callFunction(firebase.functions, 'markAllAlertsRead', { untilMs }),
    onSent: applyReadMark,
  },
};

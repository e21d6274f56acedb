import { isCoveredByReadMark } from '../../utils/alertRows';
import { mapPageItems } from '../../utils/pagedData';
import { callFunction } from '../firebase/callFunction';
import { ALERT_PAGES_KEY, markAlertRead, UNREAD_ALERTS_KEY } from './alerts';

function applyReadMark({ payload: readMark, queryClient }) {
  const markIfCovered = (alert) => (isCoveredByReadMark(alert, readMark) ? { ...alert, read: true } : alert);

  queryClient.setQueryData(UNREAD_ALERTS_KEY, (alerts) =>
    alerts?.filter((alert) => !isCoveredByReadMark(alert, readMark)),
  );
  queryClient.setQueryData(ALERT_PAGES_KEY, (data) =>
    mapPageItems(data, (items) => items.map(markIfCovered)),
  );
  // A fetch that is in flight may have read the alerts before this write.
  queryClient.invalidateQueries({ queryKey: ALERT_PAGES_KEY });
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

import { useServices } from '../../context/ServicesContext';
import { clearDeliveredNotifications } from '../../services/alerts/clearDeliveredNotifications';
import { useOutbox } from '../useOutbox';

/** Both functions take effect on screen at once, offline too, and reach the server through the outbox. */
export function useMarkAlertsRead() {
  const services = useServices();
  const outbox = useOutbox();

  function enqueueReadMark(alertId, untilMs) {
    const targetKey = `alerts:${alertId ?? 'all'}`;
    return outbox.enqueueItem({ type: 'markAlertsRead', targetKey, payload: { alertId, untilMs } });
  }

  return {
    markAlertRead: enqueueReadMark,

    async markAllAlertsRead(newestAlert) {
      await enqueueReadMark(null, newestAlert.createdAt);
      await clearDeliveredNotifications(services);
    },
  };
}

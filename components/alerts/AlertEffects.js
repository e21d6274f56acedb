import { useAppIconBadge } from '../../hooks/alerts/useAppIconBadge';
import { useDeviceRegistration } from '../../hooks/alerts/useDeviceRegistration';
import { useNotificationHandlers } from '../../hooks/alerts/useNotificationHandlers';
import { useUnreadAlertsListener } from '../../hooks/alerts/useUnreadAlerts';

/** Connects an active member's alerts to the phone. It renders nothing. */
export default function AlertEffects() {
  useUnreadAlertsListener();
  useDeviceRegistration();
  useNotificationHandlers();
  useAppIconBadge();
  return null;
}

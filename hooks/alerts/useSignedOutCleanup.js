import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { clearDeliveredNotifications } from '../../services/alerts/clearDeliveredNotifications';
import { clearReminders } from '../../services/live/reminders';

/** Removes the last member's reminders, notifications and icon badge, however their session ended. */
export function useSignedOutCleanup() {
  const services = useServices();
  const isSignedOut = useSession().status === 'signedOut';

  useEffect(() => {
    if (!isSignedOut) return;
    clearReminders(services.device.notifications);
    clearDeliveredNotifications(services).catch(console.warn);
  }, [isSignedOut, services]);
}

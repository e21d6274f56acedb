import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { clearDeliveredNotifications } from '../../services/alerts/clearDeliveredNotifications';
import { clearReminders } from '../../services/live/reminders';
import { useIsOnline } from '../useIsOnline';

/** Removes the last member's reminders, notifications and icon badge, however their session ended. */
export function useSignedOutCleanup() {
  const services = useServices();
  const isSignedOut = useSession().status === 'signedOut';
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isSignedOut) return;
    clearReminders(services.device.notifications);
    clearDeliveredNotifications(services).catch(console.warn);
  }, [isSignedOut, services]);

  // A sign-out made offline leaves the token on the server, so the phone unregisters from APNs or FCM.
  useEffect(() => {
    if (isSignedOut && isOnline) {
      services.device.notifications.unregisterForNotificationsAsync().catch(console.warn);
    }
  }, [isSignedOut, isOnline, services]);
}

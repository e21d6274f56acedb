import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { registerDevice } from '../../services/alerts/deviceRegistration';
import { setNotificationChannels } from '../../services/alerts/notificationChannels';
import { useIsOnline } from '../useIsOnline';
import { useNotificationPermission } from './useNotificationPermission';

/** Registers the phone for pushes at launch, on reconnecting, and when the member allows notifications. */
export function useDeviceRegistration() {
  const { t } = useTranslation();
  const services = useServices();
  const { uid, stateArea } = useAccount();
  const isOnline = useIsOnline();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    async function prepareDevice() {
      // Android 13 shows its permission prompt only once a channel exists.
      await setNotificationChannels(services.device.notifications, {
        alertsName: t('alerts.title'),
        remindersName: t('live.reminders'),
      });
      if (isOnline) await registerDevice({ services, uid, stateArea });
    }

    if (permission !== undefined) prepareDevice().catch(console.warn);
  }, [services, uid, stateArea, t, isOnline, permission]);
}

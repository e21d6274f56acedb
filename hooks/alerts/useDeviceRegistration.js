import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { registerDevice } from '../../services/alerts/deviceRegistration';
import { setNotificationChannels } from '../../services/alerts/notificationChannels';
import { useIsOnline } from '../useIsOnline';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the notification permission at launch, and registers the phone for pushes once it has it. */
export function useDeviceRegistration() {
  const { t } = useTranslation();
  const services = useServices();
  const { uid, stateArea } = useAccount();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useNotificationPermission();

  // Android 13 shows its permission prompt only once a channel exists.
  const prepareNotifications = useEffectEvent(async () => {
    await setNotificationChannels(services.device.notifications, {
      alertsName: t('alerts.title'),
      remindersName: t('live.reminders'),
    });
    await requestPermission();
  });
  useEffect(() => {
    prepareNotifications().catch(console.warn);
  }, []);

  useEffect(() => {
    if (permission === 'granted' && isOnline) {
      registerDevice({ services, uid, stateArea }).catch(console.warn);
    }
  }, [services, uid, stateArea, permission, isOnline]);
}

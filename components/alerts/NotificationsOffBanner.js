import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import Banner from '../ui/Banner';

/** Shows `message`, and the way to turn notifications on, while the phone does not allow them. */
export default function NotificationsOffBanner({ message, style }) {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="notifications-off-outline"
      message={message}
      action={{ label: t('alerts.turnOn'), onPress: enableNotifications }}
      style={style}
    />
  );
}

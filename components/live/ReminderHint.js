import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { isNotificationEnabled } from '../../functions/shared/alerts';
import NotificationsOffBanner from '../alerts/NotificationsOffBanner';
import Banner from '../ui/Banner';

/** Tells a member who is going to a session that no reminder will come, when that is so. */
export default function ReminderHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = isNotificationEnabled(useMember(), 'reminder');
  if (isEnabled) return <NotificationsOffBanner message={t('live.remindersDenied')} />;

  return (
    <Banner
      icon="notifications-off-outline"
      message={t('live.remindersOff')}
      action={{ label: t('alerts.turnOn'), onPress: () => navigation.navigate('NotificationSettings') }}
    />
  );
}

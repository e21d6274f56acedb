import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadAlerts } from '../../hooks/alerts/useUnreadAlerts';
import { formatUnreadCount } from '../../utils/format';
import CountBadge from '../ui/CountBadge';
import IconButton from '../ui/IconButton';

export default function AlertsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount = 0 } = useUnreadAlerts();
  const unreadLabel = t('alerts.bellUnread', { total: formatUnreadCount(unreadCount) });

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? unreadLabel : t('alerts.title')}
      onPress={() => navigation.navigate('Alerts')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, end: 0 },
});

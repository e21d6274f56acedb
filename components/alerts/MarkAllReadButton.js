import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMarkAlertsRead } from '../../hooks/alerts/useMarkAlertsRead';
import { useUnreadAlerts } from '../../hooks/alerts/useUnreadAlerts';
import { useAction } from '../../hooks/useAction';
import Button from '../ui/Button';

export default function MarkAllReadButton() {
  const { t } = useTranslation();
  const { unreadCount, newestAlert } = useUnreadAlerts();
  const { markAllAlertsRead } = useMarkAlertsRead();
  const { runAction } = useAction(() => markAllAlertsRead(newestAlert));

  return (
    <Button
      variant="link"
      label={t('alerts.markAllRead')}
      disabled={!unreadCount}
      onPress={runAction}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '55%', marginEnd: SPACING.xs },
});

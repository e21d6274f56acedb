import { useTranslation } from 'react-i18next';

import NotificationsOffBanner from '../../components/alerts/NotificationsOffBanner';
import NotificationSwitchRow from '../../components/settings/NotificationSwitchRow';
import RowGroup from '../../components/settings/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';

const ICON_BY_SETTING_KEY = {
  reply: 'chatbubble-outline',
  like: 'heart-outline',
  message: 'chatbubbles-outline',
  review: 'checkmark-done-outline',
  reminder: 'radio-outline',
  badge: 'ribbon-outline',
  moderation: 'shield-outline',
};

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.notifications.title')}>
      <ScrollContent>
        <NotificationsOffBanner message={t('alerts.notificationsOff')} />
        <RowGroup>
          {Object.entries(ICON_BY_SETTING_KEY).map(([settingKey, icon]) => (
            <NotificationSwitchRow key={settingKey} settingKey={settingKey} icon={icon} />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted">
          {t('settings.notifications.hint')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import NotificationSwitchRow from '../../components/settings/NotificationSwitchRow';
import RowGroup from '../../components/settings/RowGroup';
import Banner from '../../components/ui/Banner';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';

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
  const { permission, enableNotifications } = useNotificationPermission();

  return (
    <Screen title={t('settings.notifications.title')}>
      <ScrollContent>
        {permission && permission !== 'granted' && (
          <Banner
            icon="notifications-off-outline"
            message={t('settings.notifications.disabled')}
            action={{ label: t('settings.notifications.enable'), onPress: enableNotifications }}
          />
        )}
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

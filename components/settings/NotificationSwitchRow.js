import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { useMember } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { isNotificationEnabled } from '../../functions/shared/alerts';
import { useMemberSetting } from '../../hooks/settings/useMemberSetting';
import { useOverlays } from '../../hooks/useOverlays';
import ListRow from '../ui/ListRow';

/** Turns one key of `notificationSettings` on or off. The whole row is the control; the switch only shows it. */
export default function NotificationSwitchRow({ settingKey, icon }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const member = useMember();
  const { showError } = useOverlays();
  const { pendingValue, saveValue } = useMemberSetting(`notificationSettings.${settingKey}`);
  const isEnabled = pendingValue ?? isNotificationEnabled(member, settingKey);

  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon={icon}
      label={t(`settings.notifications.labels.${settingKey}`)}
      description={t(`settings.notifications.descriptions.${settingKey}`)}
      onPress={() => saveValue(!isEnabled).catch(showError)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isEnabled}
            trackColor={{ false: colors.muted, true: colors.primary }}
            thumbColor={colors.onMedia}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

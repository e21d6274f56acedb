import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import AboutRows from '../../components/settings/AboutRows';
import AccountRows from '../../components/settings/AccountRows';
import PreferenceRows from '../../components/settings/PreferenceRows';
import RowGroup from '../../components/settings/RowGroup';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';
import { useTheme } from '../../context/ThemeContext';
import { useSignOut } from '../../hooks/accounts/useSignOut';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <AccountRows />
        <PreferenceRows />
        <AboutRows />
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            label={t('accounts.signOut.action')}
            trailing={isSigningOut ? <ActivityIndicator color={colors.muted} /> : null}
            onPress={signOut}
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            label={t('settings.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

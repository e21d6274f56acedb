import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { endSession } from '../../services/session/subscribeToSession';

/** Shows between sign-in and the arrival of the member's document. */
export default function ConnectingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firebase } = useServices();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon={isOnline ? undefined : 'cloud-offline-outline'}
      title={t('states.connectingTitle')}
      message={isOnline ? undefined : t('states.connectingMessage')}
    >
      {isOnline && <ActivityIndicator color={colors.muted} />}
      <Button variant="link" label={t('states.useAnotherAccount')} onPress={() => endSession(firebase)} />
    </EmptyState>
  );
}

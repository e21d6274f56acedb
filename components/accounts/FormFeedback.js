import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../hooks/useOverlays';
import { refreshConnectivity } from '../../services/device/deviceEvents';
import { getErrorReason } from '../../services/firebase/errors';
import Banner from '../ui/Banner';
import ErrorText from '../ui/ErrorText';

/** Under a form: the retry banner when the server is out of reach, or else the reason for a refusal. */
export default function FormFeedback({ error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasNetworkError = getErrorReason(error) === 'network';
  if (isOnline && !hasNetworkError) return <ErrorText>{error && getErrorMessage(t, error)}</ErrorText>;

  async function retryRequest() {
    await refreshConnectivity();
    if (hasNetworkError) onRetry();
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('accounts.unreachable')}
      action={{ label: t('common.retry'), onPress: retryRequest }}
    />
  );
}

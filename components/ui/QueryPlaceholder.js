import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../hooks/useOverlays';
import { refreshConnectivity } from '../../services/device/deviceEvents';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import SkeletonRows from './SkeletonRows';

/** What a `query` without data shows: the offline state, its error with a retry, or `skeleton`. */
export default function QueryPlaceholder({ query, skeleton = <SkeletonRows /> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryAction = { label: t('common.retry'), variant: 'secondary', icon: 'refresh' };

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={{ ...retryAction, onPress: refreshConnectivity }}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title={t('states.errorTitle')}
        message={getErrorMessage(t, query.error)}
        action={{ ...retryAction, onPress: () => query.refetch() }}
      />
    );
  }
  return <LoadingState>{skeleton}</LoadingState>;
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { refreshConnectivity } from '../../services/device/deviceEvents';
import Banner from './Banner';

/** Shows while `query` displays stored data that it cannot refresh. */
export default function StaleDataBanner({ query, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasRefreshFailed = query.isError && !query.isFetchNextPageError;
  if (query.data === undefined || (isOnline && !hasRefreshFailed)) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={isOnline ? t('states.refreshFailed') : t('states.offlineBanner')}
      action={{
        label: t('common.retry'),
        onPress: () => (isOnline ? query.refetch() : refreshConnectivity()),
      }}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});

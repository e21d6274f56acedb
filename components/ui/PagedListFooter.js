import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from './Button';

/** The end of a list that has more pages: a spinner, or a retry when the next page failed. */
export default function PagedListFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;

  if (query.isFetchNextPageError) {
    return <Button variant="link" icon="refresh" label={t('common.retry')} onPress={query.fetchNextPage} />;
  }
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.lg },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AlertRow from '../../components/alerts/AlertRow';
import MarkAllReadButton from '../../components/alerts/MarkAllReadButton';
import NotificationsOffBanner from '../../components/alerts/NotificationsOffBanner';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { SPACING } from '../../constants/theme';
import { useAlertRows } from '../../hooks/alerts/useAlertRows';

function AgeHeading({ ageGroup }) {
  const { t } = useTranslation();

  return (
    <Text role="heading" variant="label" color="muted" style={styles.heading}>
      {t(`alerts.ageGroups.${ageGroup}`)}
    </Text>
  );
}

const getRowType = (row) => (row.type === 'heading' ? 'heading' : 'alert');
const renderRow = ({ item }) =>
  item.type === 'heading' ? <AgeHeading ageGroup={item.ageGroup} /> : <AlertRow alert={item} />;

export default function AlertsScreen() {
  const { t } = useTranslation();
  const { query, rows } = useAlertRows();

  return (
    <Screen title={t('alerts.title')} actions={rows.length > 0 && <MarkAllReadButton />}>
      <PagedList
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        header={<NotificationsOffBanner message={t('alerts.notificationsOff')} style={styles.banner} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

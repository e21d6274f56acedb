import { useTranslation } from 'react-i18next';

import SessionListRow from '../../components/live/SessionListRow';
import SessionsSkeleton from '../../components/live/SessionsSkeleton';
import TabScreen from '../../components/shell/TabScreen';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import { useSessionRows } from '../../hooks/live/useSessions';

const getRowType = (row) => row.type;
const renderRow = ({ item }) => <SessionListRow {...item} />;

export default function LiveScreen() {
  const { t } = useTranslation();
  const { query, rows, refreshSessions } = useSessionRows();

  return (
    <TabScreen title={t('tabs.Live')}>
      <PagedList
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        onRefresh={refreshSessions}
        skeleton={<SessionsSkeleton />}
        emptyState={
          <EmptyState icon="radio-outline" title={t('live.emptyTitle')} message={t('live.emptyMessage')} />
        }
      />
    </TabScreen>
  );
}

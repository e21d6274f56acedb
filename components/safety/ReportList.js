import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MODERATION_QUERY_KEYS, useReportGroups } from '../../hooks/safety/useModerationQueries';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import ReportCard from './ReportCard';
import ReportsSkeleton from './ReportsSkeleton';

// The key keeps a recycled row from carrying one card's running decision over to another.
const renderGroup = ({ item: group }) => <ReportCard key={group.id} group={group} />;

/** `section` is `open` or `handled`. Blocks do not apply here. */
export default function ReportList({ section }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { query, groups } = useReportGroups(section);

  function refreshReports() {
    queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEYS.openCount });
    return query.refetch();
  }

  return (
    <PagedList
      query={query}
      items={groups}
      renderItem={renderGroup}
      onRefresh={refreshReports}
      skeleton={<ReportsSkeleton />}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          color="success"
          title={t(`moderation.empty.${section}.title`)}
          message={t(`moderation.empty.${section}.message`)}
        />
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useCurriculum } from '../../hooks/learn/useCatalogue';
import { useRefreshWithProgress } from '../../hooks/learn/useRefreshWithProgress';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import { CurriculumSkeleton } from './CardSkeletons';
import ContinueCard from './ContinueCard';
import ModuleCard from './ModuleCard';

const renderModule = ({ item }) => <ModuleCard curriculumModule={item} />;

export default function CurriculumList() {
  const { t } = useTranslation();
  const curriculumQuery = useCurriculum();
  const refreshList = useRefreshWithProgress(curriculumQuery);

  return (
    <PagedList
      query={curriculumQuery}
      renderItem={renderModule}
      onRefresh={refreshList}
      header={curriculumQuery.data && <ContinueCard modules={curriculumQuery.data} />}
      skeleton={<CurriculumSkeleton />}
      emptyState={
        <EmptyState title={t('learn.curriculum.emptyTitle')} message={t('learn.curriculum.emptyMessage')} />
      }
    />
  );
}

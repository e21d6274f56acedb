import { useTranslation } from 'react-i18next';

import { useCourses } from '../../hooks/learn/useCatalogue';
import { useRefreshWithProgress } from '../../hooks/learn/useRefreshWithProgress';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import { CoverListSkeleton } from './CardSkeletons';
import CourseCard from './CourseCard';

const renderCourse = ({ item }) => <CourseCard course={item} />;

export default function CourseList() {
  const { t } = useTranslation();
  const coursesQuery = useCourses();
  const refreshList = useRefreshWithProgress(coursesQuery);

  return (
    <PagedList
      query={coursesQuery}
      renderItem={renderCourse}
      onRefresh={refreshList}
      skeleton={<CoverListSkeleton />}
      emptyState={
        <EmptyState title={t('learn.course.emptyTitle')} message={t('learn.course.emptyMessage')} />
      }
    />
  );
}

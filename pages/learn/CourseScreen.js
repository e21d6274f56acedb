import { useTranslation } from 'react-i18next';

import CoursePlayer from '../../components/learn/CoursePlayer';
import MissingContent from '../../components/learn/MissingContent';
import { CourseSkeleton } from '../../components/learn/ScreenSkeletons';
import QueryBoundary from '../../components/ui/QueryBoundary';
import Screen from '../../components/ui/Screen';
import { useCourse, useCourseItemPreview } from '../../hooks/learn/useCatalogue';

/** Takes `courseId`, `itemId` or both. An item opens at once, at `startSec` when that is given. */
export default function CourseScreen({ route: { params } }) {
  const { t } = useTranslation();
  const itemQuery = useCourseItemPreview(params.itemId);
  const courseId = params.courseId ?? itemQuery.data?.courseId;
  const courseQuery = useCourse(courseId);
  const blockingQuery = courseId ? courseQuery : itemQuery;

  if (courseQuery.data) {
    return (
      <CoursePlayer key={courseId} courseQuery={courseQuery} requestedItem={itemQuery.data} params={params} />
    );
  }
  if (blockingQuery.isLoading) return <CourseSkeleton />;

  return (
    <Screen isModal>
      <QueryBoundary query={blockingQuery}>
        {() => <MissingContent title={t('learn.course.missingTitle')} />}
      </QueryBoundary>
    </Screen>
  );
}

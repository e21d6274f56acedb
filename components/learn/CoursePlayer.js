import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayback } from '../../context/PlaybackContext';
import { useRefreshWithProgress } from '../../hooks/learn/useRefreshWithProgress';
import { useOpenMedium } from '../../hooks/playback/useMedium';
import EmptyState from '../ui/EmptyState';
import HeaderSurface from '../ui/HeaderSurface';
import PagedList from '../ui/PagedList';
import CourseHeading from './CourseHeading';
import CourseItemRow from './CourseItemRow';
import CoursePoster from './CoursePoster';

/** The poster and the items of a loaded course. `requestedItem` is the item that the route's `params` name. */
export default function CoursePlayer({ courseQuery, requestedItem, params }) {
  const { t } = useTranslation();
  const course = courseQuery.data;
  const refreshList = useRefreshWithProgress(courseQuery);
  const medium = useOpenMedium(usePlayback().video);
  const isVideoOpen = medium?.hostId === course.id;
  const selectedItem = isVideoOpen ? course.items.find((item) => item.id === medium.id) : requestedItem;

  const renderItem = useCallback(
    ({ item, index }) => <CourseItemRow course={course} item={item} number={index + 1} />,
    [course],
  );

  return (
    <>
      <HeaderSurface>
        <CoursePoster
          course={course}
          requestedItem={requestedItem}
          params={params}
          isVideoOpen={isVideoOpen}
        />
      </HeaderSurface>
      <PagedList
        query={courseQuery}
        items={course.items}
        renderItem={renderItem}
        onRefresh={refreshList}
        header={<CourseHeading course={course} item={selectedItem} />}
        emptyState={
          <EmptyState title={t('learn.course.noItemsTitle')} message={t('learn.course.noItemsMessage')} />
        }
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { usePlayback } from '../../context/PlaybackContext';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import { useOpenCourseItem } from '../../hooks/learn/useOpenCourseItem';
import { useOpenOnArrival } from '../../hooks/learn/useOpenOnArrival';
import { useProgressById } from '../../hooks/learn/useProgress';
import { useRefreshWithProgress } from '../../hooks/learn/useRefreshWithProgress';
import { useOpenMedium } from '../../hooks/playback/useMedium';
import { findItemToContinue } from '../../utils/learnProgress';
import EmptyState from '../ui/EmptyState';
import HeaderSurface from '../ui/HeaderSurface';
import PagedList from '../ui/PagedList';
import CourseHeading from './CourseHeading';
import CourseItemRow from './CourseItemRow';
import CourseStage from './CourseStage';

/** The stage and the parts of a loaded course. `requestedItem` opens by itself, at `params.startSec`. */
export default function CoursePlayer({ courseQuery, requestedItem, params }) {
  const { t } = useTranslation();
  const course = courseQuery.data;
  const isLocked = useIsLocked(course);
  const progressById = useProgressById(course.items);
  const refreshList = useRefreshWithProgress(courseQuery);
  const { runAction: openItem, isRunning: isOpening } = useOpenCourseItem(course);
  const medium = useOpenMedium(usePlayback().video);
  const isVideoOpen = medium?.hostId === course.id;

  const chosenItem = isVideoOpen ? course.items.find((item) => item.id === medium.id) : requestedItem;
  const stageItem = chosenItem ?? findItemToContinue(course.items, progressById) ?? course.items[0];
  const openRequestedItem = () => openItem(requestedItem.id, params.startSec);
  useOpenOnArrival({ params, canOpen: Boolean(requestedItem) && !isLocked, openItem: openRequestedItem });

  const renderItem = ({ item, index }) => (
    <CourseItemRow item={item} number={index + 1} isLocked={isLocked} onPress={() => openItem(item.id)} />
  );

  return (
    <>
      <HeaderSurface>
        <CourseStage
          course={course}
          item={stageItem}
          isVideoOpen={isVideoOpen}
          isOpening={isOpening}
          onOpen={requestedItem ? openRequestedItem : () => openItem(stageItem.id)}
        />
      </HeaderSurface>
      <PagedList
        query={courseQuery}
        items={course.items}
        renderItem={renderItem}
        onRefresh={refreshList}
        header={<CourseHeading course={course} item={chosenItem} />}
        emptyState={
          <EmptyState title={t('learn.course.noItemsTitle')} message={t('learn.course.noItemsMessage')} />
        }
      />
    </>
  );
}

import { usePlayback } from '../../context/PlaybackContext';
import { findNextItem } from '../../utils/learn/progress';
import { useChannelState } from '../playback/useMedium';
import { useCourse } from './useCatalogue';
import { useProgressById } from './useProgress';

/** Returns the `course` and its `nextItem` once the course video has ended, if `isEnabled`. */
export function useNextCourseItem(isEnabled) {
  const endedMedium = useChannelState(usePlayback().video, ({ medium, status }) =>
    isEnabled && status === 'ended' ? medium : null,
  );
  const course = useCourse(endedMedium?.hostId).data;
  const items = course?.items ?? [];
  const progressById = useProgressById(items);

  return { course, nextItem: findNextItem(items, progressById, endedMedium?.id) };
}

import { useAccount, useMember } from '../../context/AccountContext';
import { usePlayback } from '../../context/PlaybackContext';
import { openWebLink } from '../../services/device/openWebLink';
import { createRefusal } from '../../services/firebase/errors';
import { enqueueProgress } from '../../services/learn/progressOutbox';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';
import { useFetchCourseItem } from './useFetchCourseItem';
import { useGetTitle } from './useGetTitle';
import { useIsLocked } from './useIsLocked';
import { useFetchSavedPosition } from './useProgress';

/** Returns the action `(itemId, startSec?)`, which plays a video or shows a deck of `course`. */
export function useOpenCourseItem(course) {
  const { outbox } = useAccount();
  const { isPro } = useMember();
  const { video } = usePlayback();
  const { showImages, showError } = useOverlays();
  const getTitle = useGetTitle();
  const isLocked = useIsLocked(course);
  const fetchItem = useFetchCourseItem();
  const fetchSavedPosition = useFetchSavedPosition();

  function playVideo(item, progressTarget, startSec) {
    const medium = {
      kind: 'video',
      id: item.id,
      url: item.mediaUrl,
      title: getTitle(item),
      artworkUrl: item.thumbUrl ?? course.coverUrl,
      durationSec: item.durationSec,
      hostId: course.id,
      route: { name: 'Course', params: { courseId: course.id } },
      progressTarget,
    };
    video.playMedium(medium, startSec);
  }

  // A deck's position is the index of its slide.
  function showDeck({ slideUrls, slideCount }, progressTarget, savedIndex) {
    function recordSlide(index) {
      enqueueProgress(outbox, {
        ...progressTarget,
        positionSec: index === slideCount - 1 ? 0 : index,
        watchedRanges: [index, index + 1],
        length: slideCount,
      }).catch(showError);
    }

    const initialIndex = savedIndex < slideCount ? savedIndex : 0;
    const slides = slideUrls.map((url) => ({ url }));
    video.pausePlayback();
    recordSlide(initialIndex);
    showImages(slides, { initialIndex, onIndexChange: recordSlide });
  }

  return useAction(async (itemId, startSec) => {
    if (isLocked) throw createRefusal('proRequired', `course ${course.id} is gated`);
    const { medium, status } = video.store.getState();
    if (medium?.id === itemId && status !== 'idle') return video.playMedium(medium, startSec);

    const [item, savedPosition] = await Promise.all([fetchItem(itemId), fetchSavedPosition(itemId)]);
    const progressTarget = { itemId, itemType: 'courseItem', isPro };

    if (item.type === 'video') playVideo(item, progressTarget, startSec ?? savedPosition);
    else if (item.slideCount > 0) showDeck(item, progressTarget, savedPosition);
    else if (item.mediaUrl) await openWebLink(item.mediaUrl);
    else throw createRefusal('notFound', `deck ${itemId} has neither slideUrls nor mediaUrl`);
  });
}

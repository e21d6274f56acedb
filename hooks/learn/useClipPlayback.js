import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { usePlayback } from '../../context/PlaybackContext';
import { createRefusal } from '../../services/firebase/errors';
import { useMediumStatus } from '../playback/useMedium';
import { useAction } from '../useAction';
import { useFetchCourseItem } from './useFetchCourseItem';
import { useGetTitle } from './useGetTitle';
import { useIsLocked } from './useIsLocked';

/** A clip plays its range of the source video inside its card, and stops when that card unmounts or blurs. */
export function useClipPlayback(clip) {
  const { video } = usePlayback();
  const getTitle = useGetTitle();
  const fetchItem = useFetchCourseItem();
  const isLocked = useIsLocked(clip.source);
  const mediumId = `clip:${clip.id}`;
  const isOpen = useMediumStatus(video, mediumId) !== 'idle';
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        video.stopMedium(mediumId);
      };
    }, [video, mediumId]),
  );

  const { runAction: playClip, isRunning: isOpening } = useAction(async () => {
    if (isLocked) throw createRefusal('proRequired', `clip ${clip.id} has a gated source`);
    const { mediaUrl, durationSec } = await fetchItem(clip.sourceItemId);
    if (!isFocusedRef.current) return;

    video.playMedium({
      kind: 'clip',
      id: mediumId,
      url: mediaUrl,
      title: getTitle(clip),
      artworkUrl: clip.thumbUrl,
      durationSec,
      startSec: clip.startSec,
      endSec: clip.endSec,
    });
  });

  return { playClip, isOpening, isOpen, isLocked };
}

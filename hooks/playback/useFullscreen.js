import { OrientationLock, lockAsync } from 'expo-screen-orientation';
import { useCallback, useEffect, useState } from 'react';

import { useBackButton } from '../useBackButton';

// A device that refuses to rotate, such as a tablet in split view, still fills its window.
function lockOrientation(orientation) {
  lockAsync(orientation).catch(() => {});
}

/** Rotates the app while the video fills it. It ends on the back button, and once `isAvailable` is false. */
export function useFullscreen(isAvailable) {
  const [isFullscreen, setIsFullscreen] = useState(false);
  if (isFullscreen && !isAvailable) setIsFullscreen(false);

  const exitFullscreen = useCallback(() => setIsFullscreen(false), []);
  useBackButton(isFullscreen ? exitFullscreen : null);

  useEffect(() => {
    if (!isFullscreen) return undefined;

    lockOrientation(OrientationLock.LANDSCAPE);
    return () => lockOrientation(OrientationLock.PORTRAIT_UP);
  }, [isFullscreen]);

  return { isFullscreen, toggleFullscreen: () => setIsFullscreen(!isFullscreen) };
}

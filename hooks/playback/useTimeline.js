import { useShallow } from 'zustand/react/shallow';

import { useChannelState } from './useMedium';

function selectTimeline({ medium, status, positionSec, durationSec }) {
  const startSec = medium?.startSec ?? 0;
  const lengthSec = Math.max(0, (medium?.endSec ?? durationSec) - startSec);
  const tickSec = Math.floor(Math.min(positionSec - startSec, lengthSec || Infinity));
  // The last tick can precede the end by up to one interval.
  const elapsedSec = status === 'ended' ? lengthSec : tickSec;
  return { startSec, lengthSec, elapsedSec, fraction: lengthSec > 0 ? elapsedSec / lengthSec : 0 };
}

/** Returns the position within the medium's own range. It re-renders every second, so use it in a leaf. */
export function useTimeline(channel) {
  return useChannelState(channel, useShallow(selectTimeline));
}

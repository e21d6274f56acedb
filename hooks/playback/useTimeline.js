import { useShallow } from 'zustand/react/shallow';

import { useChannelState } from './useMedium';

function selectTimeline({ medium, positionSec, durationSec }) {
  const startSec = medium?.startSec ?? 0;
  const lengthSec = Math.max(0, (medium?.endSec ?? durationSec) - startSec);
  const elapsedSec = Math.floor(Math.min(positionSec - startSec, lengthSec || Infinity));
  return { startSec, lengthSec, elapsedSec, fraction: lengthSec > 0 ? elapsedSec / lengthSec : 0 };
}

/** Returns the position within the medium's own range. It re-renders every second, so use it in a leaf. */
export function useTimeline(channel) {
  return useChannelState(channel, useShallow(selectTimeline));
}

import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../functions/shared/time';

/** Returns the seconds left of `durationMs` from mount, by the clock: timers stop in the background. */
export function useCountdown(durationMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  const [endMs] = useState(nowMs + durationMs);
  const isCounting = nowMs < endMs;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  return isCounting ? Math.ceil((endMs - nowMs) / SECOND_MS) : 0;
}

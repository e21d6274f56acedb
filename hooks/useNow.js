import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../functions/shared/time';
import { useOnForeground } from './useOnForeground';

/** Returns the time in milliseconds. It updates as each minute starts, and on return to the foreground. */
export function useNow() {
  const [nowMs, setNowMs] = useState(Date.now);
  useOnForeground(() => setNowMs(Date.now()));

  useEffect(() => {
    const timer = setTimeout(() => setNowMs(Date.now()), MINUTE_MS - (nowMs % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [nowMs]);

  return nowMs;
}

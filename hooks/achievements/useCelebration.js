import { useCallback, useEffect, useState } from 'react';

import { useMember } from '../../context/AccountContext';
import { playSuccessHaptic } from '../../services/device/haptics';
import { getCelebrations } from '../../utils/achievements/celebrations';

export const CELEBRATION_DURATIONS_MS = { xp: 1800, level: 2800, badge: 2800 };

/** Queues a celebration for each gain in the member's document. `celebration` is the first, until it times out. */
export function useCelebration() {
  const member = useMember();
  const [previousMember, setPreviousMember] = useState(member);
  const [queue, setQueue] = useState([]);
  const [celebration] = queue;
  const dismissCelebration = useCallback(() => setQueue((queued) => queued.slice(1)), []);

  if (member !== previousMember) {
    setPreviousMember(member);
    setQueue([...queue, ...getCelebrations(previousMember, member)]);
  }

  useEffect(() => {
    if (!celebration) return undefined;
    playSuccessHaptic();
    const timer = setTimeout(dismissCelebration, CELEBRATION_DURATIONS_MS[celebration.type]);
    return () => clearTimeout(timer);
  }, [celebration, dismissCelebration]);

  return { celebration, dismissCelebration };
}

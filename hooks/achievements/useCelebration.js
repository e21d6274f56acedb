import { useEffect, useState } from 'react';

import { useMember } from '../../context/AccountContext';
import { playSuccessHaptic } from '../../services/device/haptics';
import { getCelebrations } from '../../utils/achievements/celebrations';

const DURATION_MS_BY_TYPE = { xp: 1800, level: 2800, badge: 2800 };

/** Returns the celebration to show now, if any. Changes to the member's document queue them one by one. */
export function useCelebration() {
  const member = useMember();
  const [previousMember, setPreviousMember] = useState(member);
  const [queue, setQueue] = useState([]);
  const [celebration] = queue;

  if (member !== previousMember) {
    setPreviousMember(member);
    setQueue([...queue, ...getCelebrations(previousMember, member)]);
  }

  useEffect(() => {
    if (!celebration) return undefined;
    playSuccessHaptic();
    const timer = setTimeout(
      () => setQueue((queued) => queued.slice(1)),
      DURATION_MS_BY_TYPE[celebration.type],
    );
    return () => clearTimeout(timer);
  }, [celebration]);

  return celebration;
}

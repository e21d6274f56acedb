import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HIDE_DELAY_MS = 3500;

/**
 * Hidden controls return when `status` changes, so a stall, the end or an error always shows. While the
 * video plays they hide after a delay without a touch, unless a screen reader is running.
 */
export function useControlsVisibility(status) {
  const [hiddenAtStatus, setHiddenAtStatus] = useState(null);
  const [isTouching, setIsTouching] = useState(false);
  if (hiddenAtStatus !== null && hiddenAtStatus !== status) setHiddenAtStatus(null);
  const isHidden = hiddenAtStatus === status;

  useEffect(() => {
    if (status !== 'playing' || isHidden || isTouching) return undefined;
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) setHiddenAtStatus(status);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, isHidden, isTouching]);

  return { isHidden, toggleControls: () => setHiddenAtStatus(isHidden ? null : status), setIsTouching };
}

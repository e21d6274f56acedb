import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HIDE_DELAY_MS = 3500;

/** Hides controls after a delay without a touch while `isEnabled`, unless a screen reader is running. */
export function useAutoHide(isEnabled) {
  const [isHidden, setIsHidden] = useState(false);
  const [isTouching, setIsTouching] = useState(false);
  if (isHidden && !isEnabled) setIsHidden(false);

  useEffect(() => {
    if (!isEnabled || isHidden || isTouching) return undefined;
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) setIsHidden(true);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, isHidden, isTouching]);

  return { isHidden, setIsHidden, setIsTouching };
}

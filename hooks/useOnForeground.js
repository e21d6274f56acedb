import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `callback` on mount and each time that the app returns to the foreground.
 * Not for a memo() component: React 19.2 keeps the first render's effect events there.
 */
export function useOnForeground(callback) {
  const handleForeground = useEffectEvent(callback);

  useEffect(() => {
    handleForeground();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) handleForeground();
    });
  }, []);
}

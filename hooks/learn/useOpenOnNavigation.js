import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `openItem` once for each navigation, which `params` identifies, as soon as `canOpen` holds on the
 * focused screen. The requested item therefore also opens on return from the paywall with Pro.
 */
export function useOpenOnNavigation({ params, canOpen, openItem }) {
  const isFocused = useIsFocused();
  const openedParamsRef = useRef(null);
  const openRequestedItem = useEffectEvent(openItem);

  useEffect(() => {
    if (!canOpen || !isFocused || openedParamsRef.current === params) return;
    openedParamsRef.current = params;
    openRequestedItem();
  }, [params, canOpen, isFocused]);
}

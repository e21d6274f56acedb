import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `openItem` once for each navigation, which `params` identifies, as soon as `canOpen` holds on the
 * focused screen. A member who comes back from the paywall with Pro so gets the item that they asked for.
 */
export function useOpenOnArrival({ params, canOpen, openItem }) {
  const isFocused = useIsFocused();
  const openedParamsRef = useRef(null);
  const openRequestedItem = useEffectEvent(openItem);

  useEffect(() => {
    if (!canOpen || !isFocused || openedParamsRef.current === params) return;
    openedParamsRef.current = params;
    openRequestedItem();
  }, [params, canOpen, isFocused]);
}

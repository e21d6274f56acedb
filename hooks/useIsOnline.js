import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = (onChange) => onlineManager.subscribe(onChange);
const getIsOnline = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnectivity, getIsOnline);
}

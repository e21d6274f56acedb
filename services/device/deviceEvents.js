import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground changes to TanStack Query, whose managers the whole app reads. */
export function subscribeToDeviceEvents() {
  // The reachability check would contact a third party; only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function refreshConnectivity() {
  return NetInfo.refresh();
}

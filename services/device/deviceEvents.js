import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground changes to TanStack Query, whose managers the whole app reads. */
export function subscribeToDeviceEvents(firestore) {
  // On React Native, Firestore does not notice a reconnect and would wait out a backoff of up to a minute.
  const unsubscribeFromOnlineState = onlineManager.subscribe((isOnline) =>
    isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
  );
  // The reachability check would contact a third party; only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );

  return () => {
    unsubscribeFromOnlineState();
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function refreshConnectivity() {
  return NetInfo.refresh();
}

const listeners = new Set();
let isConnected = true;

/** With its reachability request switched off, netinfo always reports `isInternetReachable: false` on iOS. */
function getState() {
  return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: false };
}

export function setConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener(getState()));
}

export default {
  configure: () => listeners.clear(),
  fetch: async () => getState(),
  refresh: async () => getState(),

  addEventListener(listener) {
    listeners.add(listener);
    listener(getState());
    return () => listeners.delete(listener);
  },
};

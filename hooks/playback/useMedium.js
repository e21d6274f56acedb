import { useStore } from 'zustand';

/** Re-renders only when the result of `selector` changes. Select `positionSec` in leaf components only. */
export function useChannelState(channel, selector) {
  return useStore(channel.store, selector);
}

/** Returns the medium that is open in `channel`, or null. */
export function useOpenMedium(channel) {
  return useChannelState(channel, (state) => (state.status === 'idle' ? null : state.medium));
}

export function useMediumStatus(channel, mediumId) {
  return useChannelState(channel, (state) => (state.medium?.id === mediumId ? state.status : 'idle'));
}

export function useMediumPosition(channel, mediumId) {
  return useChannelState(channel, (state) =>
    state.medium?.id === mediumId && state.status !== 'idle' ? state.positionSec : 0,
  );
}

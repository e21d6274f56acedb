import { createContext, use, useState } from 'react';
import { createStore } from 'zustand/vanilla';

const OverlayContext = createContext(null);

function createOverlayStore() {
  return createStore(() => ({
    sheet: null,
    toast: null,
    imageViewer: null,
    /** `{ ownerId, height }` of the focused screen's tab bar or footer, safe area included. */
    bottomBar: null,
    /** The height that the mini player occupies above the bottom bar. */
    miniPlayerHeight: 0,
  }));
}

/** Holds what floats above the screens. It is a store, so that opening a sheet re-renders no screen. */
export function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore() {
  return use(OverlayContext);
}

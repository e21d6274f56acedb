import { createContext, use } from 'react';

export const PlaybackContext = createContext(null);

/** Returns the result of createPlaybackController, which never changes while the member is signed in. */
export function usePlayback() {
  return use(PlaybackContext);
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useAccount, useMember } from '../../context/AccountContext';
import { PlaybackContext } from '../../context/PlaybackContext';
import { useOverlays } from '../../hooks/useOverlays';
import { enqueuePlaybackProgress } from '../../services/learn/progressOutbox';
import { createPlaybackController } from '../../services/playback/createPlaybackController';

export default function PlaybackProvider({ children }) {
  const { outbox, addSignOutTask } = useAccount();
  const { isPro } = useMember();
  const { showError } = useOverlays();
  const [playback] = useState(() => ({
    ...createPlaybackController({
      onProgress: (progress) => enqueuePlaybackProgress(outbox, progress).catch(showError),
    }),
    /** `hostId` is the course or lesson whose screen is focused and has room for its own player. */
    hostStore: createStore(() => ({ hostId: null })),
  }));

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', playback.handleAppStateChange);
    const removeSignOutTask = addSignOutTask(playback.releasePlayers);
    return () => {
      appStateSubscription.remove();
      removeSignOutTask();
      playback.releasePlayers();
    };
  }, [playback, addSignOutTask]);

  // When Pro lapses, whatever is loaded may be gated.
  useEffect(() => {
    if (!isPro) playback.releasePlayers();
  }, [playback, isPro]);

  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}

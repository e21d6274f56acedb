import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { usePlayback } from '../../context/PlaybackContext';

/** Stops a voice note, which has no mini player, when it leaves `messages` or the screen loses focus. */
export function useVoiceNoteCleanup(conversationId, messages) {
  const { audio } = usePlayback();

  useEffect(() => {
    const { medium } = audio.store.getState();
    if (medium?.conversationId !== conversationId) return;
    if (!messages.some(({ id, mediaUrl }) => id === medium.id && mediaUrl)) audio.stopPlayback();
  }, [audio, conversationId, messages]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (audio.store.getState().medium?.kind === 'voiceNote') audio.stopPlayback();
      },
      [audio],
    ),
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePlayback } from '../../context/PlaybackContext';

/** While the screen is focused, a medium with this `hostId` plays in it instead of in the mini player. */
export function usePlayerHost(hostId) {
  const { hostStore } = usePlayback();

  useFocusEffect(
    useCallback(() => {
      const host = { hostId };
      hostStore.setState(host, true);
      // The next screen can take focus before this one loses it.
      return () => {
        if (hostStore.getState() === host) hostStore.setState({ hostId: null });
      };
    }, [hostStore, hostId]),
  );
}

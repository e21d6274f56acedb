import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '../constants/theme';
import { useOverlayStore } from '../context/OverlayContext';

/** Returns the `onLayout` of a tab bar or footer, which floating parts then stay above. */
export function useBottomBarLayout() {
  const store = useOverlayStore();
  const ownerId = useId();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      store.setState({ bottomBar: { ownerId, height } });
      // The next screen can take focus before this one loses it.
      return () => {
        if (store.getState().bottomBar?.ownerId === ownerId) store.setState({ bottomBar: null });
      };
    }, [store, ownerId, height]),
  );

  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** Returns the distance from the bottom of the window to the top of the bottom bar or the safe area. */
export function useBottomBarHeight() {
  const insets = useSafeAreaInsets();
  return useStore(useOverlayStore(), (state) => state.bottomBar?.height) ?? insets.bottom;
}

export function useMiniPlayerHeight() {
  return useStore(useOverlayStore(), (state) => state.miniPlayerHeight);
}

/** Returns the padding that lets the end of scrolling content clear the mini player and the safe area. */
export function useScrollEndPadding() {
  return useMiniPlayerHeight() + useSafeAreaInsets().bottom + SPACING.lg;
}

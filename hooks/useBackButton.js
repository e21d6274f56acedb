import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * While `onBack` is set, Android's back button calls it and does nothing else. The newest handler wins, so
 * keep the identity of `onBack` stable.
 */
export function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack) return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

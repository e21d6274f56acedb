import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { getErrorReason } from '../services/firebase/errors';
import { useOverlays } from './useOverlays';

/**
 * Wraps the async `action` of a button. Taps are ignored while it runs. A failure goes to `onError`, or
 * else opens the paywall (`proRequired`) or shows a toast. `error` holds it until the next run.
 */
export function useAction(action, { onError } = {}) {
  const navigation = useNavigation();
  const { showError } = useOverlays();
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  function reportError(error) {
    if (onError) onError(error);
    else if (getErrorReason(error) === 'proRequired') navigation.navigate('Paywall');
    else showError(error);
  }

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;

    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
      reportError(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { runAction, ...state };
}

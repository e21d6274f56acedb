import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { createRefusal } from '../services/firebase/errors';
import { REQUEST_TIMEOUT_MS } from '../services/firebase/requestTimeout';
import { useMember } from '../context/AccountContext';

/**
 * Keeps `queryKey` up to date from `subscribe(onData, onError)`, which returns its unsubscribe function.
 * The stored result shows first. The listener restarts when `queryKey` changes and closes on unmount.
 * Not for a memo() component: React 19.2 keeps the first render's effect events there.
 */
export function useLiveQuery({ queryKey, subscribe, enabled = true, ...options }) {
  const queryClient = useQueryClient();
  // A change of entitlement resets every result, and a listener repeats its data only when it restarts.
  const { isPro } = useMember();
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState(null);
  const { data } = useQuery({ queryKey, queryFn: skipToken, enabled: false, ...options });
  const listenerKey = hashKey([queryKey, isPro, retryCount]);

  const startListener = useEffectEvent(() => {
    const handleError = (error) => setFailure({ listenerKey, error });
    // A listener that cannot reach the server stays silent.
    const timer = setTimeout(
      () => handleError(createRefusal('network', `no snapshot for ${listenerKey}`)),
      REQUEST_TIMEOUT_MS,
    );
    const unsubscribe = subscribe(
      (nextData) => {
        clearTimeout(timer);
        setFailure(null);
        queryClient.setQueryData(queryKey, nextData);
      },
      (error) => {
        clearTimeout(timer);
        handleError(error);
      },
    );

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });

  useEffect(() => (enabled ? startListener() : undefined), [listenerKey, enabled]);

  const error = failure?.listenerKey === listenerKey ? failure.error : null;
  return { data, error, isError: error !== null, refetch: () => setRetryCount((count) => count + 1) };
}

import { QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '../../functions/shared/time';
import { isRefusal } from '../firebase/errors';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        // Results stay for offline reading; persistQueries evicts the oldest by size.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      // Offline, a mutation fails with a message. Work that should wait belongs in the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

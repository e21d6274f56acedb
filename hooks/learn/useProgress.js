import { useQueries } from '@tanstack/react-query';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { fetchOrReadCache } from '../../services/learn/fetchOrReadCache';
import { getProgressQueryOptions } from '../../services/learn/progress';
import { applyUnsentProgress, isProgressItem } from '../../services/learn/progressOutbox';
import { useOutboxItems } from '../useOutbox';

const getQueryData = (queries) => queries.map((query) => query.data);

/** Returns the member's progress in each of `items` by id, changes that wait in the outbox included. */
export function useProgressById(items) {
  const { firestore } = useServices().firebase;
  const { uid } = useAccount();
  const storedProgress = useQueries({
    queries: items.map(({ id }) => getProgressQueryOptions(firestore, uid, id)),
    combine: getQueryData,
  });
  const outboxItems = useOutboxItems((outboxItem) => items.some(({ id }) => isProgressItem(outboxItem, id)));

  return Object.fromEntries(
    items.map(({ id }, index) => [id, applyUnsentProgress(storedProgress[index], outboxItems, id)]),
  );
}

export function useProgress(item) {
  return useProgressById([item])[item.id];
}

/** Returns `fetchSavedPosition(itemId)`, which refreshes stale progress: another device may have saved later. */
export function useFetchSavedPosition() {
  const { firestore } = useServices().firebase;
  const { uid, queryClient, outbox } = useAccount();

  return async function fetchSavedPosition(itemId) {
    const progress = await fetchOrReadCache(queryClient, getProgressQueryOptions(firestore, uid, itemId));
    return applyUnsentProgress(progress, outbox.store.getState().items, itemId)?.positionSec ?? 0;
  };
}

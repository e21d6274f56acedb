import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../context/AccountContext';

/** Returns `{ enqueueItem, retryItem, discardItem }`; see createOutbox. */
export function useOutbox() {
  return useAccount().outbox;
}

/** Returns the queued items that pass `predicate`, oldest first. Re-renders only when those change. */
export function useOutboxItems(predicate) {
  return useStore(
    useOutbox().store,
    useShallow((state) => state.items.filter(predicate)),
  );
}

/** Returns the uploaded fraction (0 to 1) of item `id`, or undefined before its upload starts. */
export function useUploadProgress(id) {
  return useStore(useOutbox().store, (state) => state.progressById[id]);
}

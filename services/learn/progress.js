import DataLoader from 'dataloader';
import { collection, doc, limit, query, runTransaction, serverTimestamp, where } from 'firebase/firestore';

import { getProgressId } from '../../functions/shared/learnDocuments';
import { IN_FILTER_MAX_COUNT } from '../../functions/shared/limits';
import { applyProgressChange } from '../../utils/learn/progress';
import { fetchDocuments, toDocument } from '../firebase/documents';

export const PROGRESS_QUERY_KEY = ['progress'];

export function getProgressQueryKey(itemId) {
  return [...PROGRESS_QUERY_KEY, itemId];
}

const loadersByQueryClient = new WeakMap();

function createProgressLoader(firestore, uid) {
  async function fetchProgressOfItems(itemIds) {
    const documents = await fetchDocuments(
      query(
        collection(firestore, 'progress'),
        where('userId', '==', uid),
        where('itemId', 'in', itemIds),
        limit(itemIds.length),
      ),
    );
    return itemIds.map((itemId) => documents.find((progress) => progress.itemId === itemId) ?? null);
  }

  return new DataLoader(fetchProgressOfItems, { cache: false, maxBatchSize: IN_FILTER_MAX_COUNT });
}

/** The queries that start in one tick share one request. An item without progress resolves to null. */
export function getProgressQueryOptions(firestore, uid, itemId) {
  return {
    queryKey: getProgressQueryKey(itemId),
    queryFn({ client }) {
      if (!loadersByQueryClient.has(client)) {
        loadersByQueryClient.set(client, createProgressLoader(firestore, uid));
      }
      return loadersByQueryClient.get(client).load(itemId);
    },
  };
}

/** Merges `change` into the stored progress, so that ranges watched on another phone are kept. */
export function writeProgress(firestore, uid, change) {
  const { itemId, itemType } = change;
  const reference = doc(firestore, 'progress', getProgressId(uid, itemId));

  return runTransaction(firestore, async (transaction) => {
    const progress = applyProgressChange(toDocument(await transaction.get(reference)), change);
    const { positionSec, watchedRanges } = progress;
    transaction.set(
      reference,
      { userId: uid, itemId, itemType, positionSec, watchedRanges, updatedAt: serverTimestamp() },
      { merge: true },
    );
    return progress;
  });
}

import { DAY_MS } from '../../functions/shared/time';

// Android holds 6 MB in all, shared with the outbox and drafts, and cannot read a value over 2 MB.
export const CACHE_MAX_BYTES = 3_000_000;
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

/** Options for a query that must stay off the phone's storage, such as a search or a staff queue. */
export const TRANSIENT_QUERY_OPTIONS = { meta: { isTransient: true }, gcTime: 0 };

export function keepFirstPage(data) {
  return data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

function restoreQueries(queryClient, area) {
  const expiredKeys = [];
  for (const key of area.getKeys()) {
    const entry = area.readValue(key);
    if (Array.isArray(entry?.queryKey) && Date.now() - entry.updatedAt < CACHE_MAX_AGE_MS) {
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    } else {
      expiredKeys.push(key);
    }
  }
  area.removeValues(expiredKeys);
  // Stored results show at once and refresh when a screen first uses them.
  queryClient.invalidateQueries({ refetchType: 'none' });
}

function evictOldestQueries(queryClient, area) {
  const queryCache = queryClient.getQueryCache();
  const oldestFirstKeys = area
    .getKeys()
    .sort((first, second) => area.readValue(first).updatedAt - area.readValue(second).updatedAt);

  for (const key of oldestFirstKeys) {
    if (area.getByteCount() <= CACHE_MAX_BYTES) return;
    area.removeValues([key]);
    const query = queryCache.get(key);
    if (query?.getObserversCount() === 0) queryCache.remove(query);
  }
}

/**
 * Fills `queryClient` from the storage `area`, then stores each new result under its own key: the first
 * page only, for a paged query. Returns the function that stops it.
 */
export function persistQueries(queryClient, area) {
  restoreQueries(queryClient, area);

  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (query.meta?.isTransient) return;

    if (type === 'removed') {
      area.removeValues([query.queryHash]);
    } else if (type === 'updated' && action.type === 'success') {
      const { data, dataUpdatedAt: updatedAt } = query.state;
      area.writeValue(query.queryHash, { queryKey: query.queryKey, data: keepFirstPage(data), updatedAt });
      if (area.getByteCount() > CACHE_MAX_BYTES) evictOldestQueries(queryClient, area);
    }
  });
}

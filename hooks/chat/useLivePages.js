import { useCallback, useMemo, useRef, useState } from 'react';

import { appendPage, mergeFirstPage, replaceItems } from '../../utils/chat/livePages';
import { useLiveQuery } from '../useLiveQuery';

/**
 * A paged list, in the shape of usePagedQuery, whose first page is live. `subscribe(onData, onError)`
 * gives that page and `fetchPage(cursor)` the older ones. Only the first page is stored on the phone.
 */
export function useLivePages({ subscribe, fetchPage, orderField, ...queryOptions }) {
  // Starts from the first snapshot, never from the stored page, which may be out of date.
  const [loadedList, setLoadedList] = useState(null);
  const [nextPageStatus, setNextPageStatus] = useState('idle');
  const isFetchingRef = useRef(false);

  const firstPageQuery = useLiveQuery({
    ...queryOptions,
    subscribe: (onData, onError) =>
      subscribe((page) => {
        onData(page);
        setLoadedList((list) => mergeFirstPage(list, page, orderField));
      }, onError),
  });
  const firstPage = firstPageQuery.data;
  const items = useMemo(
    () => firstPage && mergeFirstPage(loadedList, firstPage, orderField).items,
    [loadedList, firstPage, orderField],
  );
  const cursor = loadedList?.nextCursor;

  const fetchNextPage = useCallback(async () => {
    if (!cursor || isFetchingRef.current) return;

    isFetchingRef.current = true;
    setNextPageStatus('loading');
    try {
      const page = await fetchPage(cursor);
      // The list can reset to a newer first page while this one loads.
      setLoadedList((list) => (list.nextCursor === cursor ? appendPage(list, page) : list));
      setNextPageStatus('idle');
    } catch {
      setNextPageStatus('error');
    } finally {
      isFetchingRef.current = false;
    }
  }, [cursor, fetchPage]);

  /** Applies changes from another listener, since `subscribe` reports none beyond the first page. */
  const updateItems = useCallback((changedItems) => {
    if (changedItems.length > 0) setLoadedList((list) => list && replaceItems(list, changedItems));
  }, []);

  return {
    ...firstPageQuery,
    data: items,
    // Changes with each page, also when a filter hides all of its items.
    pageCount: items?.length ?? 0,
    hasNextPage: Boolean(cursor),
    isFetchingNextPage: nextPageStatus === 'loading',
    isFetchNextPageError: nextPageStatus === 'error',
    fetchNextPage,
    updateItems,
  };
}

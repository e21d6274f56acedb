import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { keepFirstPage } from '../services/storage/persistQueries';

// A refetch reloads every page in turn, so only a short list refreshes by itself.
const AUTOMATIC_REFETCH_MAX_PAGE_COUNT = 2;

function canRefetchAutomatically(query) {
  return (query.state.data?.pages.length ?? 0) <= AUTOMATIC_REFETCH_MAX_PAGE_COUNT;
}

function dropLaterPages(query) {
  if (query?.state.data?.pages.length > 1) query.setState({ data: keepFirstPage(query.state.data) });
}

/**
 * Pages through `fetchPage(cursor)`, which resolves to `{ items, nextCursor }`. `data` is the flat list of
 * items, or undefined until the first page arrives. Other options go to useInfiniteQuery.
 */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
  const queryCache = useQueryClient().getQueryCache();
  const queryHash = hashKey(queryKey);
  const { data, error, isError, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
      refetchOnWindowFocus: canRefetchAutomatically,
      refetchOnReconnect: canRefetchAutomatically,
      ...options,
    });

  useEffect(
    () => () => {
      const query = queryCache.get(queryHash);
      if (query?.getObserversCount() === 0) dropLaterPages(query);
    },
    [queryCache, queryHash],
  );

  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    data: items,
    pageCount: data?.pages.length ?? 0,
    error,
    isError,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage: () => fetchNextPage({ cancelRefetch: false }),
    refetch: () => {
      dropLaterPages(queryCache.get(queryHash));
      return refetch();
    },
  };
}

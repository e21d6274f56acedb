import { isRefusal } from '../firebase/errors';

/** Fetches a query for a tap. Without a connection it returns the stored result instead of waiting. */
export async function fetchOrReadCache(queryClient, queryOptions) {
  const { queryKey } = queryOptions;
  // A screen's query that is waiting for the connection would block this fetch too.
  await queryClient.cancelQueries({ queryKey, fetchStatus: 'paused' });
  try {
    return await queryClient.fetchQuery({ ...queryOptions, networkMode: 'always', retry: false });
  } catch (error) {
    const storedData = queryClient.getQueryData(queryKey);
    if (storedData === undefined || isRefusal(error)) throw error;
    return storedData;
  }
}

import { MINUTE_MS } from '../../functions/shared/time';

const PROFILE_STALE_TIME_MS = 5 * MINUTE_MS;

export function getProfileQueryOptions(account, userId) {
  return {
    queryKey: ['profile', userId],
    queryFn: () => account.profileLoader.load(userId),
    staleTime: PROFILE_STALE_TIME_MS,
  };
}

/** Loads the missing profiles of a page in one query, so that its rows render whole, offline too. */
export function prefetchProfiles(account, userIds) {
  const otherUserIds = [...new Set(userIds)].filter((userId) => userId && userId !== account.uid);
  return Promise.all(
    otherUserIds.map((userId) => account.queryClient.prefetchQuery(getProfileQueryOptions(account, userId))),
  );
}

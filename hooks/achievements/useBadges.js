import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { HOUR_MS } from '../../functions/shared/time';
import { fetchBadges, fetchEarnedTimes } from '../../services/achievements/badges';

/** `data` is every badge. Staff seldom add one, so it is read early only when it lacks one of `badgeIds`. */
export function useBadges(badgeIds = []) {
  const { firestore } = useServices().firebase;
  const hasEveryBadge = (badges = []) => badgeIds.every((id) => badges.some((badge) => badge.id === id));

  return useQuery({
    queryKey: ['badges'],
    queryFn: () => fetchBadges(firestore),
    staleTime: (query) => (hasEveryBadge(query.state.data) ? HOUR_MS : 0),
  });
}

/** Returns the time at which `profile` earned each badge, by badge id; empty until it loads. */
export function useEarnedTimes(profile) {
  const { firestore } = useServices().firebase;
  const { data } = useQuery({
    queryKey: ['earnedTimes', profile.id, profile.badgeIds?.length ?? 0],
    queryFn: () => fetchEarnedTimes(firestore, profile.id),
  });
  return data ?? {};
}

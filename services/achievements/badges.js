import { collection, limit, query, where } from 'firebase/firestore';

import { BADGE_MAX_COUNT } from '../../functions/shared/badgeRules';
import { fetchDocuments } from '../firebase/documents';

/** The query has no order, because ordering by `sortOrder` would drop a badge that lacks it. */
export function fetchBadges(firestore) {
  return fetchDocuments(query(collection(firestore, 'badges'), limit(BADGE_MAX_COUNT)));
}

/** Resolves to the time at which `userId` earned each badge, by badge id. */
export async function fetchEarnedTimes(firestore, userId) {
  const userBadges = await fetchDocuments(
    query(collection(firestore, 'userBadges'), where('userId', '==', userId), limit(BADGE_MAX_COUNT)),
  );
  return Object.fromEntries(userBadges.map(({ badgeId, earnedAt }) => [badgeId, earnedAt]));
}

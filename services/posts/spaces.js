import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { IN_FILTER_MAX_COUNT } from '../../functions/shared/limits';
import { fetchDocuments } from '../firebase/documents';

// The Following feed is one `in` query over the followed spaces.
const SPACE_MAX_COUNT = IN_FILTER_MAX_COUNT;

export const FOLLOWS_QUERY_KEY = ['follows'];

export function fetchSpaces(firestore) {
  return fetchDocuments(query(collection(firestore, 'spaces'), orderBy('sortOrder'), limit(SPACE_MAX_COUNT)));
}

export async function fetchFollowedSpaceIds(firestore, userId) {
  const follows = await fetchDocuments(
    query(collection(firestore, 'follows'), where('userId', '==', userId), limit(SPACE_MAX_COUNT)),
  );
  return follows.map((follow) => follow.spaceId).sort();
}

/** Keeps the ids sorted, so that the same follows always give the same query key. */
export function applyFollow(spaceIds, { spaceId, isOn }) {
  const otherSpaceIds = spaceIds.filter((id) => id !== spaceId);
  return isOn ? [...otherSpaceIds, spaceId].sort() : otherSpaceIds;
}

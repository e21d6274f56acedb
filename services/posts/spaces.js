import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { IN_FILTER_MAX_COUNT } from '../../functions/shared/limits';
import { fetchDocuments } from '../firebase/documents';

export const INITIAL_SPACE_COUNT = 30;
/** The Following feed is one `in` query over the followed spaces. */
export const FOLLOW_MAX_COUNT = IN_FILTER_MAX_COUNT;

export const FOLLOWS_QUERY_KEY = ['follows'];

function createSpacesQuery(firestore) {
  return query(collection(firestore, 'spaces'), orderBy('sortOrder'));
}

export function fetchInitialSpaces(firestore) {
  return fetchDocuments(query(createSpacesQuery(firestore), limit(INITIAL_SPACE_COUNT)));
}

/** Only staff create spaces, so their number does not grow with the community. */
export function fetchAllSpaces(firestore) {
  return fetchDocuments(createSpacesQuery(firestore));
}

export async function fetchFollowedSpaceIds(firestore, userId) {
  const follows = await fetchDocuments(
    query(collection(firestore, 'follows'), where('userId', '==', userId), limit(FOLLOW_MAX_COUNT)),
  );
  return follows.map((follow) => follow.spaceId).sort();
}

/** Keeps the ids sorted, so that the same follows always give the same query key. */
export function applyFollow(spaceIds, { spaceId, isOn }) {
  const otherSpaceIds = spaceIds.filter((id) => id !== spaceId);
  return isOn ? [...otherSpaceIds, spaceId].sort() : otherSpaceIds;
}

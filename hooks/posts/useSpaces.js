import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { HOUR_MS } from '../../functions/shared/time';
import { INITIAL_SPACE_COUNT, fetchAllSpaces, fetchInitialSpaces } from '../../services/posts/spaces';

function findSpace(spaces, spaceId) {
  return spaces?.find((space) => space.id === spaceId);
}

/** Returns the query of the first INITIAL_SPACE_COUNT spaces, in display order, which load at launch. */
export function useSpaces() {
  const { firestore } = useServices().firebase;
  return useQuery({ queryKey: ['spaces'], queryFn: () => fetchInitialSpaces(firestore), staleTime: HOUR_MS });
}

/** As useSpaces, but when `enabled` and there may be more spaces, returns the query of all of them. */
export function useAllSpaces({ enabled = true } = {}) {
  const { firestore } = useServices().firebase;
  const initialQuery = useSpaces();
  const needsAllSpaces = enabled && initialQuery.data?.length === INITIAL_SPACE_COUNT;
  const allQuery = useQuery({
    queryKey: ['allSpaces'],
    queryFn: () => fetchAllSpaces(firestore),
    staleTime: HOUR_MS,
    enabled: needsAllSpaces,
  });
  return needsAllSpaces ? allQuery : initialQuery;
}

/** Returns `{ query, space }`. `space` is undefined until `query` has data, and for an unknown `spaceId`. */
export function useSpaceQuery(spaceId) {
  const initialSpace = findSpace(useSpaces().data, spaceId);
  const query = useAllSpaces({ enabled: Boolean(spaceId) && !initialSpace });
  return { query, space: findSpace(query.data, spaceId) };
}

export function useSpace(spaceId) {
  return useSpaceQuery(spaceId).space;
}

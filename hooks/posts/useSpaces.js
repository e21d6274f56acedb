import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { HOUR_MS } from '../../functions/shared/time';
import { fetchSpaces } from '../../services/posts/spaces';

/** Returns the query of every space, in display order. */
export function useSpaces() {
  const { firestore } = useServices().firebase;
  return useQuery({ queryKey: ['spaces'], queryFn: () => fetchSpaces(firestore), staleTime: HOUR_MS });
}

/** Returns undefined while the spaces load, and for an unknown `spaceId`. */
export function useSpace(spaceId) {
  return useSpaces().data?.find((space) => space.id === spaceId);
}

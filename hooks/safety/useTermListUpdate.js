import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { updateTermList } from '../../services/safety/moderation';
import { MODERATION_QUERY_KEYS } from './useModerationQueries';

/** Returns `updateTermList({ term, isListed })`, which resolves once the list on screen is the server's. */
export function useTermListUpdate() {
  const { functions } = useServices().firebase;
  const queryClient = useQueryClient();

  return async function changeTermList(change) {
    const { terms } = await updateTermList(functions, change);
    queryClient.setQueryData(MODERATION_QUERY_KEYS.terms, terms);
  };
}

import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';

/** `data` is the store's offer, or null when it sells nothing. A stored price could be wrong, so none is kept. */
export function useOffer() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billingOffer'],
    queryFn: () => billing.getOffer(),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

import { useQueryClient } from '@tanstack/react-query';

import { PROGRESS_QUERY_KEY } from '../../services/learn/progress';

/** Returns the pull-to-refresh handler of a list whose rows show progress. */
export function useRefreshWithProgress(query) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: PROGRESS_QUERY_KEY })]);
}

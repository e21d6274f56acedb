import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  fetchSession,
  fetchSessionsPage,
  getSessionKey,
  RSVP_SESSIONS_KEY,
  SESSION_PAGES_KEY,
} from '../../services/live/sessions';
import { prefetchProfiles } from '../../services/members/profileQueries';
import { buildSessionRows } from '../../utils/live/sessionRows';
import { useNow } from '../useNow';
import { usePagedQuery } from '../usePagedQuery';

/** Returns the paged `query` of the Live tab, its `rows` and `refreshSessions`. */
export function useSessionRows() {
  const { firestore } = useServices().firebase;
  const account = useAccount();
  const nowMs = useNow();

  const query = usePagedQuery({
    queryKey: SESSION_PAGES_KEY,
    async fetchPage(cursor) {
      const page = await fetchSessionsPage(firestore, cursor);
      const hostIds = page.items.map((session) => session.hostId);
      await prefetchProfiles(account, hostIds);
      return page;
    },
  });
  const rows = useMemo(() => buildSessionRows(query.data ?? [], nowMs), [query.data, nowMs]);

  function refreshSessions() {
    account.queryClient.invalidateQueries({ queryKey: RSVP_SESSIONS_KEY });
    return query.refetch();
  }

  return { query, rows, refreshSessions };
}

/** A session that the Live tab has loaded shows at once, offline too. */
export function useLiveSession(sessionId) {
  const { firestore } = useServices().firebase;
  const { queryClient } = useAccount();

  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: () => fetchSession(firestore, sessionId),
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueryData(SESSION_PAGES_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((session) => session.id === sessionId),
  });
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { prefetchProfiles } from '../../services/members/profileQueries';
import {
  countOpenReports,
  fetchHandledReportsPage,
  fetchListedTerms,
  fetchOpenReportsPage,
  fetchSuspendedProfilesPage,
} from '../../services/safety/moderation';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';
import { groupReports } from '../../utils/safety/groupReports';
import { usePagedQuery } from '../usePagedQuery';

export const MODERATION_QUERY_KEYS = {
  open: ['moderation', 'open'],
  openCount: ['moderation', 'openCount'],
  handled: ['moderation', 'handled'],
  suspended: ['moderation', 'suspended'],
  terms: ['moderation', 'terms'],
};

// Reports quote private messages, so nothing here is stored on the phone. Other moderators change it too.
const QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, staleTime: 0 };
const PAGE_FETCHERS = { open: fetchOpenReportsPage, handled: fetchHandledReportsPage };

/** `section` is `open` or `handled`. Returns the paged `query` and its reports as `groups`. */
export function useReportGroups(section) {
  const account = useAccount();
  const { firestore } = useServices().firebase;
  const query = usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: MODERATION_QUERY_KEYS[section],
    async fetchPage(cursor) {
      const page = await PAGE_FETCHERS[section](firestore, cursor);
      const userIds = page.items.flatMap((report) => [report.authorId, report.reporterId, report.handledBy]);
      await prefetchProfiles(account, userIds);
      return page;
    },
  });

  const groups = useMemo(() => query.data && groupReports(query.data), [query.data]);
  return { query, groups };
}

export function useOpenReportCount() {
  const { firestore } = useServices().firebase;
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: MODERATION_QUERY_KEYS.openCount,
    queryFn: () => countOpenReports(firestore),
  });
}

export function useSuspendedProfiles() {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: MODERATION_QUERY_KEYS.suspended,
    fetchPage: (cursor) => fetchSuspendedProfilesPage(firestore, cursor),
  });
}

export function useListedTerms() {
  const { firestore } = useServices().firebase;
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: MODERATION_QUERY_KEYS.terms,
    queryFn: () => fetchListedTerms(firestore),
  });
}

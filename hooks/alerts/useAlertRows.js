import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { ALERT_PAGES_KEY, fetchAlertsPage } from '../../services/alerts/alerts';
import { prefetchProfiles } from '../../services/members/profileQueries';
import { insertAgeHeadings } from '../../utils/alerts/alertRows';
import { useNow } from '../useNow';
import { usePagedQuery } from '../usePagedQuery';
import { useAlertFilters } from './useAlertFilters';

/** Returns the paged `query` and its `rows`: the visible alerts under their age headings. */
export function useAlertRows() {
  const { firestore } = useServices().firebase;
  const account = useAccount();
  const nowMs = useNow();
  const { isVisible, isUnread } = useAlertFilters();

  const query = usePagedQuery({
    queryKey: ALERT_PAGES_KEY,
    async fetchPage(cursor) {
      const page = await fetchAlertsPage(firestore, { uid: account.uid, cursor });
      const actorIds = page.items.map((alert) => alert.actorId);
      await prefetchProfiles(account, actorIds);
      return page;
    },
  });

  const rows = useMemo(() => {
    const alerts = (query.data ?? [])
      .filter(isVisible)
      .map((alert) => (alert.read || isUnread(alert) ? alert : { ...alert, read: true }));
    return insertAgeHeadings(alerts, nowMs);
  }, [query.data, isVisible, isUnread, nowMs]);

  return { query, rows };
}

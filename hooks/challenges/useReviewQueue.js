import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { fetchReviewQueuePage } from '../../services/challenges/submissions';
import { prefetchProfiles } from '../../services/members/profileQueries';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';
import { usePagedQuery } from '../usePagedQuery';

export function useReviewQueue() {
  const { firestore } = useServices().firebase;
  const account = useAccount();

  return usePagedQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['reviewQueue'],
    staleTime: 0,
    async fetchPage(cursor) {
      const page = await fetchReviewQueuePage(firestore, { mentorId: account.uid, cursor });
      const userIds = page.items.map((submission) => submission.userId);
      await prefetchProfiles(account, userIds);
      return page;
    },
  });
}

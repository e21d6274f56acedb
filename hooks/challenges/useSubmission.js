import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { getSubmissionId } from '../../functions/shared/challenges';
import { getSubmissionQueryKey, subscribeToSubmission } from '../../services/challenges/submissions';
import { useLiveQuery } from '../useLiveQuery';
import { useOutboxItems } from '../useOutbox';

/** The key of the member's draft for a challenge, and the target of their outbox item. */
export function getSubmissionKey(challengeId) {
  return `submission:${challengeId}`;
}

export function useSubmission(submissionId, queryOptions) {
  const { firestore } = useServices().firebase;

  return useLiveQuery({
    queryKey: getSubmissionQueryKey(submissionId),
    subscribe: (onData, onError) => subscribeToSubmission(firestore, submissionId, onData, onError),
    ...queryOptions,
  });
}

/** Returns the live `query` of the member's submission, and `unsentItem` while one is in the outbox. */
export function useOwnSubmission(challengeId) {
  const { uid } = useAccount();
  const query = useSubmission(getSubmissionId(challengeId, uid));
  // The listener can report a stored request before its call returns, and when the response is lost.
  const isStored = (item) => item.status === 'pending' && item.id === query.data?.requestId;
  const [unsentItem] = useOutboxItems(
    (item) => item.targetKey === getSubmissionKey(challengeId) && !isStored(item),
  );
  return { query, unsentItem };
}

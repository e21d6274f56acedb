import { useEffect } from 'react';

import { useMember } from '../../context/AccountContext';
import { getChallengePhase, getSubmissionBlocker } from '../../functions/shared/challenges';
import { useNow } from '../useNow';
import { useChallenge } from './useChallenges';
import { useOwnSubmission } from './useSubmission';

/**
 * Returns one query for a challenge and the member's part in it. Its `data` is null for a challenge that
 * does not exist, and otherwise `{ challenge, phase, submission, unsentItem, blocker }`.
 */
export function useChallengeEntry(challengeId) {
  const user = useMember();
  const nowMs = useNow();
  const challengeQuery = useChallenge(challengeId);
  const { query: submissionQuery, unsentItem } = useOwnSubmission(challengeId);
  const challenge = challengeQuery.data;
  const submission = submissionQuery.data;

  // A refusal can mean that staff have changed the deadline or the gate since the challenge was fetched.
  const isRefused = unsentItem?.status === 'refused';
  const refetchChallenge = challengeQuery.refetch;
  useEffect(() => {
    if (isRefused) refetchChallenge();
  }, [isRefused, refetchChallenge]);

  function getEntry() {
    if (challenge === null) return null;
    if (challenge === undefined || submission === undefined) return undefined;

    const blocker = getSubmissionBlocker({ user, challenge, submission, nowMs });
    return { challenge, phase: getChallengePhase(challenge, nowMs), submission, unsentItem, blocker };
  }

  return {
    data: getEntry(),
    error: challengeQuery.error ?? submissionQuery.error,
    isError: challengeQuery.isError || submissionQuery.isError,
    refetch() {
      submissionQuery.refetch();
      return refetchChallenge();
    },
  };
}

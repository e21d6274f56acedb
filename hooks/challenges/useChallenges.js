import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  fetchChallenge,
  fetchLatestChallenge,
  fetchPastChallengesPage,
} from '../../services/challenges/challenges';
import { usePagedQuery } from '../usePagedQuery';

function getChallengeKey(challengeId) {
  return ['challenges', 'byId', challengeId];
}

export function useChallenge(challengeId) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: getChallengeKey(challengeId),
    queryFn: () => fetchChallenge(firestore, challengeId),
  });
}

export function useLatestChallenge() {
  const { firestore } = useServices().firebase;
  const { queryClient } = useAccount();

  return useQuery({
    queryKey: ['challenges', 'latest'],
    async queryFn() {
      const challenge = await fetchLatestChallenge(firestore);
      // Stored under its id too, so that its screen opens offline.
      if (challenge) queryClient.setQueryData(getChallengeKey(challenge.id), challenge);
      return challenge;
    },
  });
}

export function usePastChallenges() {
  const { firestore } = useServices().firebase;
  const { uid } = useAccount();

  return usePagedQuery({
    queryKey: ['challenges', 'past'],
    fetchPage: (cursor) => fetchPastChallengesPage(firestore, { uid, cursor }),
    staleTime: 0,
  });
}

import { useQuery } from '@tanstack/react-query';

import { useAccount, useMember } from '../context/AccountContext';
import { getProfileQueryOptions } from '../services/members/profileQueries';

/**
 * Returns the profile of `userId`: undefined while it loads, and null for a former member. The member's
 * own comes from their live document, so that a new name or level shows at once.
 */
export function useProfile(userId) {
  const account = useAccount();
  const member = useMember();
  const { data } = useQuery({
    ...getProfileQueryOptions(account, userId),
    enabled: Boolean(userId) && userId !== member.id,
  });

  if (!userId) return null;
  return userId === member.id ? member : data;
}

import { useQuery } from '@tanstack/react-query';

import MemberProfile from '../../components/profile/MemberProfile';
import ProfileSkeleton from '../../components/profile/ProfileSkeleton';
import ProfileSummarySkeleton from '../../components/profile/ProfileSummarySkeleton';
import UnavailableProfile from '../../components/profile/UnavailableProfile';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import Screen from '../../components/ui/Screen';
import { useAccount } from '../../context/AccountContext';
import { useHiddenFilter } from '../../hooks/safety/useHiddenFilter';
import { getProfileQueryOptions } from '../../services/members/profileQueries';

export default function MemberScreen({ route }) {
  const { userId } = route.params;
  const account = useAccount();
  const isHidden = useHiddenFilter();
  // Lists accept a profile that is a few minutes old; its own screen refreshes it.
  const profileQuery = useQuery({ ...getProfileQueryOptions(account, userId), staleTime: 0 });
  const isUnavailable = profileQuery.data === null || isHidden({ authorId: userId });

  if (profileQuery.data && !isUnavailable) return <MemberProfile key={userId} profile={profileQuery.data} />;

  const isLoading = profileQuery.isLoading && !isUnavailable;
  return (
    <Screen isCurved={isLoading} headerContent={isLoading && <ProfileSummarySkeleton />}>
      {isUnavailable ? (
        <UnavailableProfile userId={userId} />
      ) : (
        <QueryPlaceholder query={profileQuery} skeleton={<ProfileSkeleton />} />
      )}
    </Screen>
  );
}

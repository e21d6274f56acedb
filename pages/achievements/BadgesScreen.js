import { useTranslation } from 'react-i18next';

import BadgesSkeleton from '../../components/achievements/BadgesSkeleton';
import EarnedBadges from '../../components/achievements/EarnedBadges';
import RemainingBadges from '../../components/achievements/RemainingBadges';
import XpGuide from '../../components/achievements/XpGuide';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useAccount } from '../../context/AccountContext';
import { useBadges } from '../../hooks/achievements/useBadges';
import { useProfile } from '../../hooks/useProfile';
import { groupBadges } from '../../utils/achievements/badgeList';

/** The member's own badges and how to earn the rest, or those that `route.params.userId` has earned. */
export default function BadgesScreen({ route }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const userId = route.params?.userId ?? uid;
  const isOwn = userId === uid;
  const profile = useProfile(userId);
  const badgesQuery = useBadges(profile?.badgeIds);
  const { earnedBadges, remainingBadges } = groupBadges(badgesQuery.data ?? [], profile?.badgeIds);
  const hasEarned = earnedBadges.length > 0;
  const hasRemaining = isOwn && remainingBadges.length > 0;

  return (
    <Screen title={isOwn ? t('achievements.badges.title') : profile?.displayName}>
      <QueryBoundary query={badgesQuery} skeleton={<BadgesSkeleton />}>
        {() => (
          <ScrollContent>
            {isOwn && <XpGuide />}
            {hasEarned && <EarnedBadges badges={earnedBadges} profile={profile} />}
            {hasRemaining && <RemainingBadges badges={remainingBadges} />}
            {!hasEarned && !hasRemaining && (
              <EmptyState icon="ribbon-outline" title={t('achievements.badges.empty')} />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

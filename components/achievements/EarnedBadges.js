import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useEarnedTimes } from '../../hooks/achievements/useBadges';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import BadgeCard from './BadgeCard';

/** The `badges` that `profile` has earned, newest first, each with its date. */
export default function EarnedBadges({ badges, profile }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const earnedTimes = useEarnedTimes(profile);

  return (
    <>
      <SectionTitle>{t('achievements.badges.earned')}</SectionTitle>
      {badges.toReversed().map((badge) => (
        <BadgeCard key={badge.id} badge={badge} isEarned>
          {/* The space reserves the line's height until the date loads. */}
          <Text variant="caption" color="pro">
            {earnedTimes[badge.id] ? formatDate(earnedTimes[badge.id]) : ' '}
          </Text>
        </BadgeCard>
      ))}
    </>
  );
}

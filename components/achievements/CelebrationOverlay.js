import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useBadges } from '../../hooks/achievements/useBadges';
import { useCelebration } from '../../hooks/achievements/useCelebration';
import Rhombus from '../ui/Rhombus';
import Text from '../ui/Text';
import BadgeMedal from './BadgeMedal';
import CelebrationCard from './CelebrationCard';
import XpCelebration from './XpCelebration';

const EMBLEM_SIZE = 88;

function LevelCelebration({ level, gainedXp, onDismiss }) {
  const { t } = useTranslation();
  const emblem = (
    <Rhombus size={EMBLEM_SIZE}>
      <Text variant="display" color="onAccent" allowFontScaling={false}>
        {level}
      </Text>
    </Rhombus>
  );

  return (
    <CelebrationCard
      emblem={emblem}
      title={t('achievements.celebration.level', { level })}
      caption={t('achievements.celebration.xp', { count: gainedXp })}
      onDismiss={onDismiss}
    />
  );
}

function BadgeCelebration({ badgeId, onDismiss }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useLocale();
  const badge = useBadges([badgeId]).data?.find(({ id }) => id === badgeId);

  return (
    <CelebrationCard
      emblem={<BadgeMedal isEarned icon={badge?.icon} size={EMBLEM_SIZE} />}
      title={t('achievements.celebration.badge')}
      caption={getLocalizedText(badge, 'name')}
      onDismiss={onDismiss}
    />
  );
}

const COMPONENT_BY_TYPE = { xp: XpCelebration, level: LevelCelebration, badge: BadgeCelebration };

/** Celebrates new XP, levels and badges above any screen, one at a time. */
export default function CelebrationOverlay() {
  const { celebration, dismissCelebration } = useCelebration();
  if (!celebration) return null;

  const { key, type, ...details } = celebration;
  const Celebration = COMPONENT_BY_TYPE[type];
  return <Celebration key={key} onDismiss={dismissCelebration} {...details} />;
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useBadges } from '../../hooks/achievements/useBadges';
import { useCelebration } from '../../hooks/achievements/useCelebration';
import Rhombus from '../ui/Rhombus';
import Text from '../ui/Text';
import BadgeMedal from './BadgeMedal';
import CelebrationCard from './CelebrationCard';

const EMBLEM_SIZE = 88;

function XpCelebration({ gainedXp }) {
  const { t } = useTranslation();
  return <CelebrationCard title={t('achievements.celebration.xp', { count: gainedXp })} />;
}

function LevelCelebration({ level, gainedXp }) {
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
    />
  );
}

function BadgeCelebration({ badgeId }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useLocale();
  const badge = useBadges([badgeId]).data?.find(({ id }) => id === badgeId);

  return (
    <CelebrationCard
      emblem={<BadgeMedal isEarned icon={badge?.icon} size={EMBLEM_SIZE} />}
      title={t('achievements.celebration.badge')}
      caption={getLocalizedText(badge, 'name')}
    />
  );
}

const COMPONENT_BY_TYPE = { xp: XpCelebration, level: LevelCelebration, badge: BadgeCelebration };

/** Celebrates new XP, levels and badges above any screen. It takes no touches and leaves by itself. */
export default function CelebrationOverlay() {
  const celebration = useCelebration();
  if (!celebration) return null;

  const { key, type, ...details } = celebration;
  const Celebration = COMPONENT_BY_TYPE[type];

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        key={key}
        entering={ZoomIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
      >
        <Celebration {...details} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

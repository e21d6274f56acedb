import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/achievements/useAnnouncement';
import { useBottomBarHeight, useMiniPlayerHeight } from '../../hooks/useBottomLayout';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** A pill above the bottom bar and the mini player. XP is frequent, so it takes no touches. */
export default function XpCelebration({ gainedXp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomBarHeight() + useMiniPlayerHeight() + SPACING.lg;
  const message = t('achievements.celebration.xp', { count: gainedXp });
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[styles.pill, { bottom }]}
    >
      <Icon name="sparkles" size={18} color="onAccent" />
      <Text weight="semibold" color="onAccent" maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));

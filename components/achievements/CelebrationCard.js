import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ZoomIn } from 'react-native-reanimated';

import {
  COMPACT_MAX_FONT_SCALE,
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
  getTint,
} from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/achievements/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import Text from '../ui/Text';
import Confetti from './Confetti';

/** `emblem` in a burst of confetti, over a scrim. A tap anywhere or Android's back button calls `onDismiss`. */
export default function CelebrationCard({ emblem, title, caption, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement([title, caption].filter(Boolean).join('. '));
  useBackButton(onDismiss);

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        role="button"
        aria-label={t('achievements.celebration.dismiss')}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)} style={styles.card}>
        <View style={styles.emblem}>
          <Confetti />
          {emblem}
        </View>
        <Text variant="title" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text weight="semibold" color="accent" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {caption}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: {
    width: 280,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: getTint(colors.accent, 0.55),
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  emblem: { height: 160, alignItems: 'center', justifyContent: 'center' },
}));

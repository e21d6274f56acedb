import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING, getTint } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Confetti from './Confetti';

/** A card with `emblem` in a burst of confetti, or without one a small pill. */
export default function CelebrationCard({ emblem, title, caption }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([title, caption].filter(Boolean).join('. '));
  }, [title, caption]);

  if (!emblem) {
    return (
      <View style={[styles.surface, styles.pill]}>
        <Icon name="sparkles" color="onAccent" />
        <Text variant="heading" color="onAccent">
          {title}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.surface, styles.card]}>
      <View style={styles.emblem}>
        <Confetti />
        {emblem}
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text variant="label" color="accent" align="center">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  pill: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.accent,
  },
  card: {
    width: 272,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderWidth: 1,
    borderColor: getTint(colors.accent, 0.55),
    backgroundColor: colors.surface,
  },
  emblem: { alignSelf: 'stretch', height: 152, alignItems: 'center', justifyContent: 'center' },
}));

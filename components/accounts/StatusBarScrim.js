import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Keeps the status bar legible on a screen without a header, whose content scrolls under it. */
export default function StatusBarScrim() {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + SPACING.sm;

  return (
    <LinearGradient
      colors={[colors.background, getTint(colors.background, 0.7), getTint(colors.background, 0)]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});

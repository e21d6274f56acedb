import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBottomBarLayout } from '../../hooks/useBottomLayout';

/** A bar along the bottom of a screen. It clears the safe area, and the mini player stays above it. */
export default function BottomBar({ style, ...props }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const handleLayout = useBottomBarLayout();

  return <View onLayout={handleLayout} style={[styles.bar, { paddingBottom }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

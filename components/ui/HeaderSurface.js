import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, getTint } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** Clears the status bar. `isCurved` draws the raised header with its warm edge. */
export default function HeaderSurface({ isCurved = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[{ paddingTop: insets.top }, isCurved && styles.curved]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  curved: {
    // The side borders lie outside the screen, so the edge shows only along the curve.
    marginHorizontal: -1,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: getTint(colors.accent, 0.55),
    borderBottomStartRadius: RADIUS.sheet,
    borderBottomEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));

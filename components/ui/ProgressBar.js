import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ fraction, label, style }) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

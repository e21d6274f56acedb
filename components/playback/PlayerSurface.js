import { View } from 'react-native';

import { FLOATING_SHADOW, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** The floating card of the mini player and the voice-over bar. */
export default function PlayerSurface({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));

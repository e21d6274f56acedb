import { ActivityIndicator, View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import Icon from '../ui/Icon';

/** Looks like a filled icon button, inside a card that is itself the control. */
export default function ActionBadge({ icon, isLoading = false }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.badge}>
      {isLoading ? <ActivityIndicator color={colors.onPrimary} /> : <Icon name={icon} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));

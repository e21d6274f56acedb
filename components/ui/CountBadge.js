import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatUnreadCount } from '../../utils/format';
import Text from './Text';

/** An unread count. It shows nothing at zero and stops at 99+. */
export default function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
        {formatUnreadCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, lineHeight: 18, writingDirection: 'ltr' },
}));

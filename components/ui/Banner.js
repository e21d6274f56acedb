import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** An inline notice that leaves the content readable. `action` is `{ label, onPress }`. */
export default function Banner({ icon, color = 'accent', message, action, style }) {
  const styles = useStyles();

  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '40%' },
}));

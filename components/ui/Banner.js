import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** An inline notice that leaves the content readable. `action` is `{ label, onPress }`. */
export default function Banner({ icon, color = 'accent', message, action, style }) {
  const styles = useStyles();

  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Row style={styles.notice}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  // An action that would leave the notice less than this goes on a line of its own.
  notice: { flexBasis: '55%', flexGrow: 1 },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

/** `isFilled` draws the round primary button of composers and players. `children` overlay the icon. */
export default function IconButton({ icon, size = 24, color, isFilled = false, style, children, ...props }) {
  const styles = useStyles();

  return (
    <Touchable
      style={[styles.button, isFilled && styles.filled, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? (isFilled ? 'onPrimary' : 'text')} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
}));

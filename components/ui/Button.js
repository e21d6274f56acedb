import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, getTint } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  pro: 'onProGradient',
  link: 'primary',
};

/** `variant` is a key of CONTENT_COLORS. `isCompact` is the 44-point size for headers and cards. */
export default function Button({
  label,
  icon,
  iconColor,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  const isSmall = isCompact || variant === 'link';

  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isSmall && styles.compact, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      {variant === 'pro' && (
        <LinearGradient
          colors={colors.proGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator size="small" color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={iconColor ?? contentColor} />}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="semibold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.field },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: getTint(colors.muted, 0.5) },
  danger: { borderWidth: 1, borderColor: getTint(colors.danger, 0.6) },
  link: { paddingHorizontal: 0, borderRadius: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));

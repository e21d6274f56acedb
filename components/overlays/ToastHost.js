import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { useOverlayStore } from '../../context/OverlayContext';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const TOAST_DURATION_MS = 4500;
const ICONS_BY_TONE = { success: 'checkmark-circle', danger: 'alert-circle', primary: 'information-circle' };

/** Shows the toast at the top of the window, where the keyboard cannot cover it. */
export default function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;

  return (
    <Animated.View
      key={toast.key}
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { top: insets.top }]}
    >
      <Icon name={ICONS_BY_TONE[toast.tone]} size={20} color={toast.tone} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    // Covers a header's controls whole.
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));

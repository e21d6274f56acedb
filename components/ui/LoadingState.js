import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses the skeleton in `children`, and reads as one "Loading" element. */
export default function LoadingState({ children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced)
      opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={[styles.state, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});

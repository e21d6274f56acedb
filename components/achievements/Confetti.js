import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import Rhombus from '../ui/Rhombus';

const DOT_COUNT = 12;
const DOT_COLORS = ['accent', 'pro', 'primary'];
const BURST_DURATION_MS = 600;

function ConfettiDot({ index, progress }) {
  const angle = ((index + 0.5) / DOT_COUNT) * 2 * Math.PI;
  const isFar = index % 2 === 0;
  const distance = isFar ? 70 : 56;
  const translationStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * distance * 1.25 * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));

  return (
    <Animated.View style={[styles.dot, translationStyle]}>
      <Rhombus size={isFar ? 10 : 7} color={DOT_COLORS[index % DOT_COLORS.length]} />
    </Animated.View>
  );
}

/** Dots that burst from the centre of a centring parent. With reduced motion they start at their final position. */
export default function Confetti() {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return Array.from({ length: DOT_COUNT }, (_, index) => (
    <ConfettiDot key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  dot: { position: 'absolute' },
});

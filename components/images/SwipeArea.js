import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const DRAG_RESISTANCE = 0.5;

/** Follows a horizontal drag, then calls `onSwipe` with 1 (forward in the reading direction) or -1. */
export default function SwipeArea({ isEnabled, onSwipe, children }) {
  const forwardSign = useLocale().direction === 'rtl' ? 1 : -1;
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, Math.sign(translationX) * forwardSign);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}

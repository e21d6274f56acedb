import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FLOATING_SHADOW, MOTION_DURATION_MS } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Artwork from '../ui/Artwork';
import DirectionView from '../ui/DirectionView';
import Icon from '../ui/Icon';
import Rhombus from '../ui/Rhombus';

const INITIAL_FRACTION = 0.5;
const STEP_BY_ACTION = { increment: 0.1, decrement: -0.1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map((name) => ({ name }));
const ACTIVATION_DISTANCE = 8;
const HANDLE_SIZE = 48;
// Keeps the handle of a long page on the first screen.
const HANDLE_MAX_OFFSET = 240;

function clampFraction(fraction) {
  'worklet';
  return Math.min(Math.max(fraction, 0), 1);
}

function SideImage({ side, testID }) {
  return (
    <Artwork
      testID={testID}
      url={side.image.url}
      contentFit="contain"
      contentPosition="top"
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * Lays `before` over `after` (each `{ image, label }`) up to a divider that follows a drag or a tap.
 * `before` is on the left in both languages, since artwork never mirrors.
 */
export default function ComparisonSlider({ before, after }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const height = width * Math.max(...[before, after].map(({ image }) => image.height / image.width));
  const fraction = useSharedValue(INITIAL_FRACTION);
  // A screen reader hears where the divider has settled; a drag renders nothing until it ends.
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);
  const percentage = Math.round(settledFraction * 100);

  // The clip slides one way and its content the other, which needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (fraction.get() - 1) * width }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));

  function moveDivider(requestedFraction) {
    const nextFraction = clampFraction(requestedFraction);
    fraction.set(withTiming(nextFraction, { duration: MOTION_DURATION_MS }));
    setSettledFraction(nextFraction);
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => fraction.set(clampFraction(x / width)))
    .onEnd(({ x }) => scheduleOnRN(moveDivider, x / width));
  const tapGesture = Gesture.Tap()
    .maxDistance(ACTIVATION_DISTANCE)
    .onEnd(({ x }) => scheduleOnRN(moveDivider, x / width));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <DirectionView
        accessible
        collapsable={false}
        direction="ltr"
        // `role="slider"` does not give the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('comments.compare.slider', { before: before.label, after: after.label })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        aria-valuetext={t('comments.compare.position', { percentage, before: before.label })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveDivider(settledFraction + STEP_BY_ACTION[nativeEvent.actionName])
        }
        style={[styles.clip, { width, height }]}
      >
        <SideImage testID="after-image" side={after} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <SideImage testID="before-image" side={before} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <Rhombus
            size={HANDLE_SIZE}
            color="pin"
            shapeStyle={styles.handle}
            style={{ marginTop: Math.min((height - HANDLE_SIZE) / 2, HANDLE_MAX_OFFSET) }}
          >
            <Icon name="code" size={20} color="onPin" />
          </Rhombus>
        </Animated.View>
      </DirectionView>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    alignItems: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.onMedia,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { borderWidth: 2, borderColor: colors.onMedia, boxShadow: FLOATING_SHADOW },
}));

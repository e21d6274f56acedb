import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';

const HOLDING_SCALE = 1.35;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** `gesture` comes from useRecordGesture. A Pressable would end the press when the finger slides away. */
export default function RecordButton({ gesture: { mode, responderProps, toggleRecording } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(mode === 'holding' ? HOLDING_SCALE : 1, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <View
      accessible
      role="button"
      aria-label={t(mode === 'idle' ? 'chat.record' : 'chat.sendRecording')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleRecording}
      {...responderProps}
    >
      <Animated.View style={[styles.circle, scaleStyle]}>
        <Icon name={mode === 'handsFree' ? 'arrow-up' : 'mic'} size={24} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.primary,
    // The icon changes during a press, and a touch ends when its target unmounts.
    pointerEvents: 'none',
  },
}));

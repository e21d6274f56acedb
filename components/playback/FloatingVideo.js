import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useFullscreen } from '../../hooks/playback/useFullscreen';
import { useVideoFrame } from '../../hooks/playback/usePlayerFrames';
import DirectionView from '../ui/DirectionView';
import IconButton from '../ui/IconButton';
import VideoControls from './VideoControls';
import VideoPicture from './VideoPicture';

// Reanimated skips the animation by itself when the system asks for reduced motion.
const TIMING = { duration: MOTION_DURATION_MS };

function CourseVideoControls({ isFullscreen, onToggleFullscreen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <VideoControls
      style={isFullscreen && safeAreaStyle}
      leadingButton={
        <IconButton
          icon="chevron-down"
          color="onMedia"
          label={t('playback.minimise')}
          onPress={() => navigation.goBack()}
        />
      }
      trailingButton={
        <IconButton
          icon={isFullscreen ? 'contract' : 'expand'}
          size={20}
          color="onMedia"
          label={isFullscreen ? t('playback.exitFullscreen') : t('playback.enterFullscreen')}
          onPress={onToggleFullscreen}
        />
      }
    />
  );
}

/** The course video. One view moves between the course screen, the whole window and the mini player. */
export default function FloatingVideo({ isMini }) {
  const styles = useStyles();
  const { direction } = useLocale();
  const { isFullscreen, toggleFullscreen } = useFullscreen(!isMini);
  const hostedLayout = isFullscreen ? 'fullscreen' : 'full';
  const { x, y, width, height, radius } = useVideoFrame(isMini ? 'mini' : hostedLayout);

  const frameStyle = useAnimatedStyle(() => ({
    width: withTiming(width, TIMING),
    height: withTiming(height, TIMING),
    borderRadius: withTiming(radius, TIMING),
    transform: [{ translateX: withTiming(x, TIMING) }, { translateY: withTiming(y, TIMING) }],
  }));

  return (
    <DirectionView
      direction="ltr"
      aria-modal={isFullscreen}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        isMini ? styles.miniLayer : styles.layer,
        isFullscreen && styles.backdrop,
      ]}
    >
      {isFullscreen && <StatusBar hidden />}
      <Animated.View style={[styles.frame, frameStyle]}>
        <VideoPicture />
        {!isMini && (
          <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
            <CourseVideoControls isFullscreen={isFullscreen} onToggleFullscreen={toggleFullscreen} />
          </DirectionView>
        )}
      </Animated.View>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { pointerEvents: 'box-none' },
  // Taps pass through the picture to the mini player under it.
  miniLayer: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.mediaBackground },
  frame: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
}));

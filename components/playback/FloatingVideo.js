import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useNextCourseItem } from '../../hooks/learn/useNextCourseItem';
import { useFullscreen } from '../../hooks/playback/useFullscreen';
import { useVideoFrame } from '../../hooks/playback/usePlayerFrames';
import NextItemOffer from '../learn/NextItemOffer';
import DirectionView from '../ui/DirectionView';
import IconButton from '../ui/IconButton';
import VideoControls from './VideoControls';
import VideoSurface from './VideoSurface';

// Reanimated skips the animation by itself when the system asks for reduced motion.
const TIMING = { duration: MOTION_DURATION_MS };

function CourseVideoControls({ isFullscreen, onToggleFullscreen, centerContent }) {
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
      centerContent={centerContent}
      leadingButton={
        <IconButton
          icon="chevron-down"
          color="onMedia"
          label={t('playback.minimise')}
          onPress={() => navigation.goBack()}
        />
      }
      trailingButton={
        onToggleFullscreen && (
          <IconButton
            icon={isFullscreen ? 'contract' : 'expand'}
            size={20}
            color="onMedia"
            label={isFullscreen ? t('playback.exitFullscreen') : t('playback.enterFullscreen')}
            onPress={onToggleFullscreen}
          />
        )
      }
    />
  );
}

/** The course video. One view moves between the course screen, the whole window and the mini player. */
export default function FloatingVideo({ isMini }) {
  const styles = useStyles();
  const { direction } = useLocale();
  const { course, nextItem } = useNextCourseItem(!isMini);
  // The deck viewer supports only portrait, so the app rotates back before a deck is offered.
  const allowsFullscreen = !isMini && nextItem?.type !== 'deck';
  const { isFullscreen, toggleFullscreen } = useFullscreen(allowsFullscreen);
  const hostedLayout = isFullscreen ? 'fullscreen' : 'inline';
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
        <VideoSurface />
        {!isMini && (
          <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
            <CourseVideoControls
              isFullscreen={isFullscreen}
              onToggleFullscreen={allowsFullscreen ? toggleFullscreen : undefined}
              centerContent={nextItem && <NextItemOffer course={course} item={nextItem} />}
            />
          </DirectionView>
        )}
      </Animated.View>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { pointerEvents: 'box-none' },
  // Taps pass through the video to the mini player under it.
  miniLayer: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.mediaBackground },
  frame: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
}));

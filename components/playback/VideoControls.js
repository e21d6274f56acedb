import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePlayback } from '../../context/PlaybackContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useControlsVisibility } from '../../hooks/playback/useControlsVisibility';
import { useChannelState } from '../../hooks/playback/useMedium';
import Button from '../ui/Button';
import DirectionView from '../ui/DirectionView';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import PlayButton from './PlayButton';
import { PLAYER_MAX_FONT_SCALE } from './PlayerText';
import RateButton from './RateButton';
import SeekBar from './SeekBar';

const SKIP_SEC = 10;

function TransportButtons({ channel, status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const skipSeconds = (seconds) => channel.seekTo(channel.store.getState().positionSec + seconds);

  return (
    <DirectionView direction="ltr" style={styles.transport}>
      <IconButton
        icon="play-back"
        color="onMedia"
        label={t('playback.skipBack')}
        onPress={() => skipSeconds(-SKIP_SEC)}
      />
      <PlayButton channel={channel} status={status} color="onMedia" size={40} style={styles.playButton} />
      <IconButton
        icon="play-forward"
        color="onMedia"
        label={t('playback.skipForward')}
        onPress={() => skipSeconds(SKIP_SEC)}
      />
    </DirectionView>
  );
}

function VideoError({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.error}>
      <Text role="alert" color="onMedia" align="center" maxFontSizeMultiplier={PLAYER_MAX_FONT_SCALE}>
        {t('playback.videoFailed')}
      </Text>
      <Button isCompact icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

/**
 * Overlays the video. `leadingButton` goes in the top corner, `trailingButton` follows the seek bar, and
 * `centerContent` replaces the play and skip buttons.
 */
export default function VideoControls({ leadingButton, trailingButton, centerContent, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { video } = usePlayback();
  const status = useChannelState(video, (state) => state.status);
  const { isHidden, toggleControls, setIsTouching } = useControlsVisibility(status);
  const hasFailed = status === 'error';

  // The native video view consumes touches, so this layer above it receives them.
  if (isHidden) {
    return (
      <Touchable
        label={t('playback.showControls')}
        onPress={toggleControls}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View
      onTouchStart={() => setIsTouching(true)}
      onTouchEnd={() => setIsTouching(false)}
      onTouchCancel={() => setIsTouching(false)}
      style={[StyleSheet.absoluteFill, styles.controls, style]}
    >
      <Touchable aria-hidden disabled={hasFailed} onPress={toggleControls} style={StyleSheet.absoluteFill} />
      <Row isSpread style={styles.topBar}>
        {leadingButton ?? <View />}
        {!hasFailed && <RateButton channel={video} color="onMedia" />}
      </Row>
      {hasFailed ? (
        <VideoError onRetry={video.resumePlayback} />
      ) : (
        <>
          {centerContent ?? <TransportButtons channel={video} status={status} />}
          <DirectionView direction="ltr" style={[styles.bottomBar, !trailingButton && styles.barEnd]}>
            <SeekBar isOnMedia channel={video} onSlidingChange={setIsTouching} />
            {trailingButton}
          </DirectionView>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { justifyContent: 'space-between', backgroundColor: colors.videoScrim },
  topBar: { paddingHorizontal: SPACING.xs, pointerEvents: 'box-none' },
  transport: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center', gap: SPACING.xl },
  playButton: { width: 60, height: 60 },
  bottomBar: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  barEnd: { paddingEnd: SPACING.lg },
  error: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
}));

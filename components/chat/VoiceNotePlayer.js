import { useRef } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { usePlayback } from '../../context/PlaybackContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useMediumPosition } from '../../hooks/playback/useMedium';
import { formatDuration } from '../../utils/format';
import DirectionView from '../ui/DirectionView';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Waveform from './Waveform';

const ICON_BY_STATUS = { playing: 'pause', error: 'refresh' };
const CONTROL_SIZE = 34;

function SeekOverlay({ onSeek, onLongPress }) {
  const widthRef = useRef(1);

  return (
    <Pressable
      testID="seekOverlay"
      accessible={false}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onPress={({ nativeEvent }) => onSeek(nativeEvent.locationX / widthRef.current)}
      onLongPress={onLongPress}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * A voice note's status icon, waveform and time. Its parent is the play control; once the note has started, a tap on the
 * waveform calls `onSeek(fraction)`. It never mirrors.
 */
export default function VoiceNotePlayer({ note, status, isOnPrimary = false, onSeek, onLongPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const positionSec = useMediumPosition(usePlayback().audio, note.id);
  const hasStarted = status === 'playing' || status === 'paused';
  const playedFraction = hasStarted ? positionSec / note.durationSec : 0;

  return (
    <DirectionView direction="ltr" style={styles.player}>
      <View style={styles.control}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name={ICON_BY_STATUS[status] ?? 'play'} size={20} color="onPrimary" />
        )}
      </View>
      <View style={styles.track}>
        <Waveform
          levels={note.waveform}
          color={isOnPrimary ? 'onPrimary' : 'primary'}
          playedBarCount={Math.round(playedFraction * note.waveform.length)}
        />
        {hasStarted && <SeekOverlay onSeek={onSeek} onLongPress={onLongPress} />}
      </View>
      <Text variant="caption" color={isOnPrimary ? 'onPrimary' : 'secondary'} style={styles.time}>
        {formatDuration(hasStarted ? positionSec : note.durationSec)}
      </Text>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.primary,
  },
  track: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  time: { fontVariant: ['tabular-nums'] },
}));

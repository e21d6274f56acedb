import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE, getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useTimeline } from '../../hooks/playback/useTimeline';
import { formatDuration } from '../../utils/format';
import DirectionView from '../ui/DirectionView';
import PlayerText from './PlayerText';

const THUMB_SIZE = 14;

/** The elapsed time, the slider and the length. `isOnMedia` gives the colours for use over a video. */
export default function SeekBar({ channel, isOnMedia = false, onSlidingChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startSec, lengthSec, elapsedSec, fraction } = useTimeline(channel);
  const [draggedFraction, setDraggedFraction] = useState(null);
  const displayedSec = draggedFraction === null ? elapsedSec : draggedFraction * lengthSec;
  const textColor = isOnMedia ? 'onMedia' : 'secondary';
  const fillColor = isOnMedia ? colors.pin : colors.accent;

  function startSliding(value) {
    setDraggedFraction(value);
    onSlidingChange?.(true);
  }

  function finishSliding(value) {
    channel.seekTo(startSec + value * lengthSec);
    setDraggedFraction(null);
    onSlidingChange?.(false);
  }

  // A screen reader changes the value without a slide.
  function changeValue(value) {
    if (draggedFraction === null) channel.seekTo(startSec + value * lengthSec);
    else setDraggedFraction(value);
  }

  return (
    <DirectionView direction="ltr" style={styles.bar}>
      <PlayerText color={textColor}>{formatDuration(displayedSec)}</PlayerText>
      <Slider
        tapToSeek
        accessibilityLabel={t('playback.seek')}
        disabled={lengthSec === 0}
        value={fraction}
        onSlidingStart={startSliding}
        onValueChange={changeValue}
        onSlidingComplete={finishSliding}
        minimumTrackTintColor={fillColor}
        maximumTrackTintColor={getTint(colors[textColor], 0.35)}
        thumbTintColor={fillColor}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
      <PlayerText color={textColor}>{formatDuration(lengthSec)}</PlayerText>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});

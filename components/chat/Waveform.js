import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { WAVEFORM_MAX_LEVEL } from '../../functions/shared/messages';

const BAR_MIN_HEIGHT = 4;
const BAR_MAX_HEIGHT = 28;
const UNPLAYED_OPACITY = 0.4;

/** One bar per level, in the palette key `color`. The first `playedBarCount` bars are solid. */
function Waveform({ levels, color, playedBarCount = levels.length }) {
  const { colors } = useTheme();

  return (
    <View testID="waveform" aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: BAR_MIN_HEIGHT + ((BAR_MAX_HEIGHT - BAR_MIN_HEIGHT) * level) / WAVEFORM_MAX_LEVEL,
              backgroundColor: colors[color],
              opacity: index < playedBarCount ? 1 : UNPLAYED_OPACITY,
            },
          ]}
        />
      ))}
    </View>
  );
}

export default memo(Waveform);

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    height: BAR_MAX_HEIGHT,
    // A touch then reports its position in the track, not in one bar.
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: 2 },
});

import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { buildWaveformUri, WAVEFORM_HEIGHT } from '../../utils/chat/waveformImage';

/** Draws `levels` in the palette key `color`, as one image: a view per bar would exceed the render budget. */
function Waveform({ levels, color, playedBarCount = levels.length }) {
  const { colors } = useTheme();

  return (
    <Image
      testID="waveform"
      aria-hidden
      source={buildWaveformUri({ levels, fillColor: colors[color], playedBarCount })}
      contentFit="fill"
      cachePolicy="none"
      style={styles.image}
    />
  );
}

export default memo(Waveform);

const styles = StyleSheet.create({
  image: { height: WAVEFORM_HEIGHT },
});

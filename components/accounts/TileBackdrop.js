import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import tilePattern from '../../assets/artwork/tile-pattern.webp';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const VIVID_SCRIM_OPACITIES = [0.4, 0.68, 1];
const FAINT_SCRIM_OPACITIES = [0.8, 0.92, 1];

/** The tile pattern at the top of its parent, fading into the background. Text stays legible over `isFaint`. */
export default function TileBackdrop({ height = '100%', isFaint = false }) {
  const { colors } = useTheme();
  const scrimOpacities = isFaint ? FAINT_SCRIM_OPACITIES : VIVID_SCRIM_OPACITIES;

  return (
    <View style={[styles.backdrop, { height }]}>
      <Image source={tilePattern} contentPosition="top" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={scrimOpacities.map((opacity) => getTint(colors.background, opacity))}
        locations={[0, 0.45, 0.88]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

// A rotated square with rounded corners spans about 1.25 times its side.
const SIDE_RATIO = 0.8;
const CORNER_RATIO = 0.24;

/**
 * The calligrapher's dot, `size` wide, with upright `children` on top. `variant` is 'filled', 'outline',
 * 'dashed' or 'gold'; `color` is a palette key.
 */
export default function Rhombus({ size, color = 'accent', variant = 'filled', shapeStyle, style, children }) {
  const { colors } = useTheme();
  const side = size * SIDE_RATIO;
  const variantStyles = {
    filled: { backgroundColor: colors[color] },
    outline: { borderWidth: 1.25, borderColor: colors[color] },
    dashed: { borderWidth: 1.25, borderColor: colors[color], borderStyle: 'dashed' },
    gold: { overflow: 'hidden' },
  };

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      <View
        style={[
          styles.shape,
          { width: side, height: side, borderRadius: side * CORNER_RATIO },
          variantStyles[variant],
          shapeStyle,
        ]}
      >
        {variant === 'gold' && <LinearGradient colors={colors.proGradient} style={StyleSheet.absoluteFill} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute', transform: [{ rotate: '45deg' }] },
});

import { Text as NativeText } from 'react-native';

import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** A run inside Text that changes only `weight` or `color`. */
export default function TextSpan({ weight, color, style, ...props }) {
  const { colors } = useTheme();

  return (
    <NativeText
      style={[weight && { fontFamily: FONTS[weight] }, color && { color: colors[color] }, style]}
      {...props}
    />
  );
}

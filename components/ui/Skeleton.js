import { View } from 'react-native';

import { RADIUS, getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** One grey block of a loading layout. The default is a line of text. */
export default function Skeleton({ width = '100%', height = 10, radius = RADIUS.pill, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: getTint(colors.border, 0.6) }, style]}
    />
  );
}

import { View } from 'react-native';

/** Lays its children out in `direction`. Artwork, pins, seek bars and waveforms use 'ltr'. */
export default function DirectionView({ direction, style, ...props }) {
  return <View dir={direction} style={[{ direction }, style]} {...props} />;
}

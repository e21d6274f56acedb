import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getColorIndex } from '../ui/Avatar';
import Rhombus from '../ui/Rhombus';

const DOTS_PER_SIDE = 3;

/** A tile pattern of the calligrapher's dots, on a colour that follows from `conversationId`. */
export default function GroupAvatar({ conversationId, size }) {
  const { avatarBackgrounds } = useTheme().colors;
  const colorIndex = getColorIndex(conversationId, avatarBackgrounds.length);
  const dotSize = size / DOTS_PER_SIDE;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: avatarBackgrounds[colorIndex] }]}
    >
      {Array.from({ length: DOTS_PER_SIDE ** 2 }, (_, index) => (
        <Rhombus
          key={index}
          size={dotSize * 0.8}
          color={index % 2 === 0 ? 'pin' : 'onMedia'}
          variant={index % 2 === 0 ? 'filled' : 'outline'}
          style={{ width: Math.floor(dotSize), height: dotSize }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderRadius: '50%',
    overflow: 'hidden',
  },
});

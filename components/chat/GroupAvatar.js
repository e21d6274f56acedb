import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getColorIndex } from '../ui/Avatar';
import Rhombus from '../ui/Rhombus';

const COLUMN_COUNT = 3;
/** Each pattern lists the indexes of its filled cells. */
const PATTERNS = [
  [1, 3, 5, 7],
  [0, 2, 4, 6, 8],
  [1, 3, 4, 5, 7],
];

/** A grid of rhombuses, whose pattern and colour are derived from `conversationId`. */
export default function GroupAvatar({ conversationId, size }) {
  const { avatarBackgrounds } = useTheme().colors;
  const variantIndex = getColorIndex(conversationId, avatarBackgrounds.length * PATTERNS.length);
  const backgroundColor = avatarBackgrounds[variantIndex % avatarBackgrounds.length];
  const filledIndexes = PATTERNS[Math.floor(variantIndex / avatarBackgrounds.length)];
  const cellSize = size / COLUMN_COUNT;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {Array.from({ length: COLUMN_COUNT ** 2 }, (_, index) => (
        <Rhombus
          key={index}
          size={cellSize * 0.8}
          color={filledIndexes.includes(index) ? 'pin' : 'onMedia'}
          variant={filledIndexes.includes(index) ? 'filled' : 'outline'}
          style={{ width: Math.floor(cellSize), height: cellSize }}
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

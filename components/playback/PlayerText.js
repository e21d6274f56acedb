import { StyleSheet } from 'react-native';

import { markLineDirection } from '../../utils/bidi';
import Text from '../ui/Text';

/** Players have a fixed height, so their text grows less than other text. */
export const PLAYER_MAX_FONT_SCALE = 1.3;

/** A time or a speed, which reads from left to right in both languages. */
export default function PlayerText({ children, ...props }) {
  return (
    <Text
      variant="caption"
      color="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={PLAYER_MAX_FONT_SCALE}
      style={styles.text}
      {...props}
    >
      {markLineDirection(children, 'ltr')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'ltr', fontVariant: ['tabular-nums'] },
});

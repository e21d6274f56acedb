import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Text from './Text';
import Touchable from './Touchable';

/** `segments` is a list of `{ value, label }`. */
export default function SegmentedControl({ segments, value, onChange, style }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'onPrimary' : 'secondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.input },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field - TRACK_INSET,
  },
  selected: { backgroundColor: colors.primary },
}));

import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING, getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

/** A small label tinted with the palette key `color`. 'onMedia' gives the dark pill that sits on artwork. */
export default function Tag({ label, icon, color = 'primary', style }) {
  const { colors } = useTheme();
  const isOnMedia = color === 'onMedia';
  const backgroundColor = isOnMedia ? colors.mediaOverlay : getTint(colors[color]);

  return (
    <View style={[styles.tag, isOnMedia && styles.onMedia, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={isOnMedia ? 14 : 12} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  onMedia: { paddingHorizontal: 10, paddingVertical: 2 },
  label: { flexShrink: 1 },
});

import { Text as NativeText } from 'react-native';

import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';

// On Text, 'left' and 'right' follow the layout direction, so they mean start and end.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' };
// As in the system's own text styles, headlines grow less than body text.
const MAX_FONT_SCALES_BY_VARIANT = { display: 1.5, title: 1.7 };

/** Interface text. `variant`, `weight` and `color` are keys of TYPOGRAPHY, FONTS and the palette. */
export default function Text({ variant = 'body', weight, color = 'text', align = 'start', style, ...props }) {
  const { colors } = useTheme();
  const { direction } = useLocale();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: TEXT_ALIGNMENTS[align], writingDirection: direction },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}

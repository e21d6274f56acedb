import { TextInput as NativeTextInput } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getTextDirection } from '../../functions/shared/text';

/** An unframed input that follows the direction of what is typed, unless `direction` fixes it. */
export default function TextInput({ label, value, direction, variant = 'body', style, ...props }) {
  const { colors, scheme } = useTheme();
  const { direction: layoutDirection } = useLocale();
  const textDirection = direction ?? getTextDirection(value, layoutDirection);
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];

  return (
    <NativeTextInput
      aria-label={label}
      value={value}
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.text,
          // Unlike on Text, 'left' and 'right' are physical here.
          textAlign: textDirection === 'rtl' ? 'right' : 'left',
          writingDirection: textDirection,
        },
        // On iOS a line height pushes the text of a single-line input off centre.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import ErrorText from './ErrorText';
import Text from './Text';
import TextInput from './TextInput';

/**
 * A labelled input with its error below it. `characterLimit` adds a counter that turns red past the limit;
 * the input itself takes more, so that pasted text is never cut. `leading` and `trailing` sit in the frame.
 */
export default function Field({
  label,
  isLabelHidden = false,
  error,
  characterLimit,
  minHeight = 48,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isOverLimit = inputProps.value.length > characterLimit;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, (error || isOverLimit) && styles.invalid]}>
        <View style={styles.inputRow}>
          {leading}
          <TextInput
            label={label}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, inputProps.multiline && styles.multilineInput, { minHeight }, inputStyle]}
            {...inputProps}
          />
          {trailing}
        </View>
        {characterLimit && (
          <Text variant="caption" color={isOverLimit ? 'danger' : 'muted'} align="end" style={styles.counter}>
            {`${inputProps.value.length}/${characterLimit}`}
          </Text>
        )}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const INPUT_PADDING = SPACING.md + 2;

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, paddingHorizontal: INPUT_PADDING, paddingVertical: 0 },
  multilineInput: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  counter: { paddingHorizontal: INPUT_PADDING, paddingBottom: SPACING.sm },
}));

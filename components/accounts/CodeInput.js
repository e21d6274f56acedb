import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { SIGN_IN_CODE_LENGTH } from '../../functions/shared/limits';
import { normalizeSignInCode } from '../../functions/shared/text';
import DirectionView from '../ui/DirectionView';
import Text from '../ui/Text';
import TextInput from '../ui/TextInput';

/** One box per digit, drawn under a single input so that pasting and autofill work. */
export default function CodeInput({ code, isInvalid, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // Digits that do not fit start a new code, so typing or pasting replaces a wrong one.
  function handleChangeText(text) {
    const digits = normalizeSignInCode(text);
    const startIndex = digits.length > SIGN_IN_CODE_LENGTH ? code.length : 0;
    onChange(digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH));
  }

  return (
    <DirectionView direction="ltr">
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isInvalid && styles.invalid, index === code.length && styles.next]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        label={t('accounts.code.label')}
        value={code}
        onChangeText={handleChangeText}
        selection={{ start: code.length, end: code.length }}
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  next: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));

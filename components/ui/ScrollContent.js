import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { useScrollEndPadding } from '../../hooks/useBottomLayout';

// Leaves room under the caret for a counter, an error and a footer.
const KEYBOARD_CLEARANCE = 96;

/** The scrolling body of a form or a detail screen. It keeps the focused input above the keyboard. */
export default function ScrollContent({ contentStyle, ...props }) {
  const paddingBottom = useScrollEndPadding();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

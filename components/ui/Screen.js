import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScreenHeader from './ScreenHeader';

/**
 * A stack screen: header, body and an optional `footer` (a BottomBar) that rises with the keyboard.
 * With `avoidsKeyboard` the body ends above the keyboard. `headerContent` goes under the title. Other props go to ScreenHeader.
 */
export default function Screen({
  footer,
  avoidsKeyboard = Boolean(footer),
  headerContent,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      // The keyboard covers the safe area that the footer already clears.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <ScreenHeader {...headerProps}>{headerContent}</ScreenHeader>
      <View style={styles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

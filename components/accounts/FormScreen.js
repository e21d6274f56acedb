import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useHeadlineVariant } from '../../hooks/accounts/useHeadlineVariant';
import EmphasizedText from '../ui/EmphasizedText';
import Logo from '../ui/Logo';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Text from '../ui/Text';
import TileBackdrop from './TileBackdrop';

const BACKDROP_HEIGHT = 96;
// From a field's caret to the end of the button under it, with one error between them.
const KEYBOARD_CLEARANCE = 140;

/** One step of signing in or setting up: a large title and a sentence over the form. `trailing` ends the header. */
export default function FormScreen({ title, message, trailing = <Logo />, children, ...screenProps }) {
  const insets = useSafeAreaInsets();
  const headlineVariant = useHeadlineVariant();

  return (
    <>
      <TileBackdrop isFaint height={insets.top + BACKDROP_HEIGHT} />
      <Screen actions={<View style={styles.trailing}>{trailing}</View>} {...screenProps}>
        <ScrollContent bottomOffset={KEYBOARD_CLEARANCE} contentStyle={styles.content}>
          <View style={styles.introduction}>
            <Text role="heading" variant={headlineVariant}>
              {title}
            </Text>
            <EmphasizedText color="secondary">{message}</EmphasizedText>
          </View>
          {children}
        </ScrollContent>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { paddingEnd: SPACING.md },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import EmphasizedText from '../ui/EmphasizedText';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Text from '../ui/Text';

/** One step of signing in or setting up: a large title and a sentence over the form. */
export default function FormScreen({ title, message, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <EmphasizedText color="secondary">{message}</EmphasizedText>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  introduction: { gap: SPACING.xs, marginBottom: SPACING.md },
});

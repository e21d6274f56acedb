import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Button from './Button';
import Icon from './Icon';
import Rhombus from './Rhombus';
import Row from './Row';
import Text from './Text';

const DOT_SIZE = 52;
const ICON_DOT_SIZE = 84;

function Illustration({ icon, color }) {
  const { colors } = useTheme();

  if (icon) {
    return (
      <Rhombus size={ICON_DOT_SIZE} shapeStyle={{ backgroundColor: getTint(colors[color], 0.14) }}>
        <Icon name={icon} size={30} color={color} />
      </Rhombus>
    );
  }
  return (
    <Row gap="md">
      <Rhombus size={DOT_SIZE} variant="dashed" color="muted" />
      <Rhombus size={DOT_SIZE} variant="dashed" color="muted" />
      <Rhombus size={DOT_SIZE} />
    </Row>
  );
}

/**
 * Says why there is nothing to show and what to do next. `action` holds the props of a Button. It scrolls
 * only when it does not fit, so a list around it keeps its pull to refresh.
 */
export default function EmptyState({ title, message, icon, color = 'accent', action, style, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.state, style]}
    >
      <Illustration icon={icon} color={color} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.xs, maxWidth: 320 },
});

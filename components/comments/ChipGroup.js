import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import ChipRow from '../ui/ChipRow';
import Text from '../ui/Text';

/** A labelled row of chips. */
export default function ChipGroup({ label, children }) {
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" color="secondary" style={styles.label}>
        {label}
      </Text>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.lg },
});

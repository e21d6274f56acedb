import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Touchable from './Touchable';

/** A list row that is one control: its children stand on one line, inside the screen's margins. */
export default function TouchableRow({ style, ...props }) {
  return <Touchable style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

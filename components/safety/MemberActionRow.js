import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import MemberLine from '../members/MemberLine';
import Button from '../ui/Button';

/** A member with one button. `action` holds the props of that Button; other props go to MemberLine. */
export default function MemberActionRow({ action, ...memberProps }) {
  return (
    <MemberLine
      hasTag={false}
      trailing={<Button variant="secondary" isCompact style={styles.button} {...action} />}
      style={styles.row}
      {...memberProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  button: { minWidth: 104, maxWidth: '45%' },
});

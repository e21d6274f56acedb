import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Touchable from './Touchable';

/** A hairline card. With `onPress` the whole card is one control, so put no other control inside it. */
export default function Card({ isPadded = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.md + 2, gap: SPACING.sm },
}));

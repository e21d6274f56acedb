import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Card from '../ui/Card';

/** A card for a comment that starts a thread, and an indented block along the thread's line for a reply. */
export default function CommentFrame({ isReply, isHighlighted, testID, children }) {
  const styles = useStyles();
  const Container = isReply ? View : Card;

  return (
    <Container testID={testID} style={[isReply ? styles.reply : styles.card, isHighlighted && styles.highlighted]}>
      {children}
    </Container>
  );
}

const CONTENT_PADDING = SPACING.md + 2;

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.sm + 2,
    paddingHorizontal: CONTENT_PADDING,
  },
  reply: {
    marginStart: SPACING.xxl + SPACING.lg,
    marginEnd: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingHorizontal: CONTENT_PADDING,
    borderStartWidth: 2,
    borderColor: colors.border,
  },
  highlighted: { borderColor: colors.accent },
}));

import { View } from 'react-native';

import { SPACING, getTint } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Card from '../ui/Card';

/** A card for a comment that starts a thread, and an indented block along the thread's line for a reply. */
export default function CommentFrame({ isReply, isAccented, isHighlighted, testID, children }) {
  const styles = useStyles();
  const Container = isReply ? View : Card;

  return (
    <Container
      testID={testID}
      style={[
        isReply ? styles.reply : styles.card,
        isAccented && styles.accented,
        isHighlighted && styles.highlighted,
      ]}
    >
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
  accented: { borderColor: colors.accent },
  highlighted: { borderColor: colors.primary, backgroundColor: getTint(colors.primary, 0.08) },
}));

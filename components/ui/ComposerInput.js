import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import TextInput from './TextInput';

/** The pill-shaped, growing input of a comment or message composer. */
export default function ComposerInput({ style, ...props }) {
  const styles = useStyles();
  return <TextInput multiline style={[styles.input, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 140,
    paddingHorizontal: SPACING.lg,
    paddingTop: 9,
    paddingBottom: 9,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
}));

import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, SPACING } from '../../constants/theme';
import { useMiniPlayerHeight } from '../../hooks/useBottomLayout';
import IconButton from './IconButton';

const BUTTON_SIZE = 56;
/** Pass this as a list's `extraEndPadding`, so that its last row clears the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + SPACING.lg;

/** A screen's main action. On a screen without a bottom bar, pass the safe area as `bottomInset`. */
export default function FloatingButton({ icon = 'add', bottomInset = 0, ...props }) {
  const bottom = useMiniPlayerHeight() + bottomInset + SPACING.lg;
  return <IconButton isFilled icon={icon} size={28} style={[styles.button, { bottom }]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
});

import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';

const DIRECTIONAL_ICON_NAME = /^(chevron|arrow)-(back|forward|undo|redo)|^(log-out|exit|return-down)/;

/** A decorative Ionicon; its control carries the label. Arrows mirror in a right-to-left layout. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_NAME.test(name);

  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

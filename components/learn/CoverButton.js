import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const CIRCLE_SIZE = 56;

/** Makes a whole Cover one control, marked with `icon` in a dark circle. */
export default function CoverButton({ icon, isLoading, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable aria-busy={isLoading} style={[StyleSheet.absoluteFill, styles.target]} {...props}>
      <View style={styles.circle}>
        {isLoading ? (
          <ActivityIndicator color={colors.onMedia} />
        ) : (
          <Icon name={icon} size={26} color="onMedia" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaOverlay,
  },
}));

import { StyleSheet, View } from 'react-native';

import Rhombus from './Rhombus';

/** The three dots of the letter shin, `size` wide. */
export default function Logo({ size = 30 }) {
  const dotSize = size * 0.44;

  return (
    <View aria-hidden style={[styles.logo, { width: size }]}>
      <Rhombus size={dotSize} />
      <View style={[styles.baseRow, { marginTop: -dotSize * 0.3 }]}>
        <Rhombus size={dotSize} color="text" />
        <Rhombus size={dotSize} color="text" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center' },
  baseRow: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});

import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import Skeleton from '../ui/Skeleton';

const BUBBLES = [
  { width: '55%', height: 42, alignSelf: 'flex-start' },
  { width: '65%', height: 160, alignSelf: 'flex-end' },
  { width: '70%', height: 66, alignSelf: 'flex-start' },
  { width: '40%', height: 42, alignSelf: 'flex-start' },
  { width: '50%', height: 42, alignSelf: 'flex-end' },
];

export default function MessageSkeleton({ bottomInset = 0 }) {
  return (
    <View style={[styles.list, { marginBottom: bottomInset }]}>
      {BUBBLES.map(({ width, height, alignSelf }, index) => (
        <Skeleton key={index} width={width} height={height} radius={RADIUS.card} style={{ alignSelf }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.lg },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Row from './Row';
import Skeleton from './Skeleton';

/** The loading layout of a list whose rows are a picture and two lines. */
export default function SkeletonRows({ rowCount = 7, pictureSize = 44, pictureRadius }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={pictureSize} height={pictureSize} radius={pictureRadius} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '55%' : '40%'} />
            <Skeleton width={index % 2 === 0 ? '80%' : '65%'} height={8} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xl, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.md },
});

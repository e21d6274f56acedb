import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';

const CARD_COUNT = 4;

export default function SessionsSkeleton() {
  return (
    <View style={styles.list}>
      <Skeleton width="35%" height={14} style={styles.heading} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} isPadded>
          <Row gap="md">
            <Skeleton width={56} height={56} radius={RADIUS.field} />
            <View style={styles.lines}>
              <Skeleton width="70%" height={12} />
              <Skeleton width="50%" height={8} />
            </View>
          </Row>
          <Row isSpread>
            <Skeleton width="25%" height={8} />
            <Skeleton width={88} height={44} radius={RADIUS.field} />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg },
  heading: { marginVertical: SPACING.xs },
  lines: { flex: 1, gap: SPACING.md },
});

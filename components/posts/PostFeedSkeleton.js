import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import { FEED_ROW_STYLE } from './PostCard';

const CARD_COUNT = 2;

export default function PostFeedSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={FEED_ROW_STYLE}>
      <Row style={styles.section}>
        <Skeleton width={40} height={40} />
        <View style={styles.author}>
          <Skeleton width={120} />
          <Skeleton width={70} height={8} />
        </View>
      </Row>
      <Skeleton height="auto" radius={0} style={styles.images} />
      <View style={styles.section}>
        <Skeleton width="72%" height={12} />
        <Skeleton width="34%" />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  section: { padding: SPACING.md, rowGap: SPACING.md },
  author: { gap: SPACING.sm },
  images: { aspectRatio: 1.6 },
});

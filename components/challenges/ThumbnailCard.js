import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Thumbnail from '../ui/Thumbnail';

export const THUMBNAIL_SIZE = 56;

/** A pressable card within the screen's margins: a thumbnail, the text lines in `children` and a chevron. */
export default function ThumbnailCard({ thumbUrl, onPress, style, children }) {
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <Thumbnail url={thumbUrl} icon="trophy-outline" size={THUMBNAIL_SIZE} />
      <View style={styles.text}>{children}</View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    padding: SPACING.sm,
    paddingEnd: SPACING.md,
  },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Artwork from '../ui/Artwork';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

export const THUMBNAIL_SIZE = 56;

/** A pressable card within the screen's margins: a square picture, then `children` in a row. */
export default function ThumbnailCard({ thumbUrl, style, children, ...props }) {
  const styles = useStyles();

  return (
    <Card style={[styles.card, style]} {...props}>
      <View style={styles.thumbnail}>
        {thumbUrl ? (
          <Artwork url={thumbUrl} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="trophy-outline" color="accent" size={26} />
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    padding: SPACING.sm,
    paddingEnd: SPACING.md,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
}));

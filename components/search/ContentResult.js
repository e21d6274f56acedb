import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { isolateText } from '../../utils/bidi';
import Artwork from '../ui/Artwork';
import Icon from '../ui/Icon';
import ProTag from '../ui/ProTag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export const RESULT_PICTURE_SIZE = 56;

/** A post, lesson or course among search results. `icon` stands in for a missing picture. */
export default function ContentResult({ title, caption, pictureUrl, icon, isLocked, onPress }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {pictureUrl ? (
        <Artwork url={pictureUrl} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.iconFrame]}>
          <Icon name={icon} color="muted" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {isolateText(title)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      {isLocked && <ProTag />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  picture: { width: RESULT_PICTURE_SIZE, height: RESULT_PICTURE_SIZE, borderRadius: RADIUS.thumbnail },
  iconFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.input },
  text: { flex: 1 },
}));

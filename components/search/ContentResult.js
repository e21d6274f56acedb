import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isolateText } from '../../utils/bidi';
import ProTag from '../ui/ProTag';
import Text from '../ui/Text';
import Thumbnail from '../ui/Thumbnail';
import TouchableRow from '../ui/TouchableRow';

export const RESULT_THUMBNAIL_SIZE = 56;

/** A post, lesson or course among search results. `icon` shows when there is no `thumbUrl`. */
export default function ContentResult({ title, caption, thumbUrl, icon, isLocked, onPress }) {
  return (
    <TouchableRow onPress={onPress} style={styles.row}>
      <Thumbnail url={thumbUrl} icon={icon} size={RESULT_THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {isolateText(title)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      {isLocked && <ProTag />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  text: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Artwork from '../ui/Artwork';
import Icon from '../ui/Icon';
import Tag from '../ui/Tag';
import Touchable from '../ui/Touchable';

export default function AttachmentTile({ image, index, size, onMakeCover, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = index + 1;

  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Touchable
        label={index === 0 ? t('images.cover') : t('images.makeCover', { position })}
        disabled={index === 0}
        onPress={onMakeCover}
        style={StyleSheet.absoluteFill}
      >
        <Artwork url={image.thumbUrl} blurhash={image.blurhash} style={StyleSheet.absoluteFill} />
        {index === 0 && <Tag label={t('images.cover')} color="onMedia" style={styles.coverTag} />}
      </Touchable>
      <Touchable label={t('images.remove', { position })} onPress={onRemove} style={styles.removeTarget}>
        <View style={styles.removeCircle}>
          <Icon name="close" size={16} color="onMedia" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: RADIUS.field, overflow: 'hidden' },
  coverTag: { position: 'absolute', bottom: SPACING.sm, start: SPACING.sm },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeCircle: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.mediaOverlay },
}));

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useLocalMedia } from '../../hooks/useLocalMedia';
import Artwork from '../ui/Artwork';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import VoiceNoteDraft from './VoiceNoteDraft';

const TILE_SIZE = 72;

/** Lists the draft's `attachments`: picked images and interrupted voice notes. */
export default function ComposerAttachments({ attachments, onDiscard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const media = useLocalMedia(attachments);
  const images = media.filter(({ kind }) => kind === 'image');
  const notes = media.filter(({ kind }) => kind === 'voice');

  return (
    <>
      {images.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tiles}
        >
          {images.map((image, index) => (
            <Touchable
              key={image.fileName}
              label={t('images.remove', { position: index + 1 })}
              onPress={() => onDiscard(image)}
              style={styles.tile}
            >
              <Artwork url={image.thumbUrl} blurhash={image.blurhash} style={StyleSheet.absoluteFill} />
              <View style={styles.removeMark}>
                <Icon name="close" size={14} color="onMedia" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
      {notes.map((note) => (
        <VoiceNoteDraft key={note.fileName} note={note} onDiscard={() => onDiscard(note)} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  tile: {
    alignItems: 'flex-end',
    width: TILE_SIZE,
    height: TILE_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
  removeMark: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.mediaOverlay },
}));

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { IMAGE_MAX_COUNT } from '../../functions/shared/limits';
import { useImagePicker } from '../../hooks/useImagePicker';
import { useLocalMedia } from '../../hooks/useLocalMedia';
import { recoverPickedImageUris } from '../../services/device/imageAttachments';
import { deleteAttachmentFiles } from '../../services/outbox/attachments';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import AttachmentTile from './AttachmentTile';

const COLUMN_COUNT = 3;

/**
 * Picks, orders and removes the images of a form. `attachments` may hold images that are already uploaded.
 * `onPreparingChange(true)` means that picked images are on their way, so the form should not be sent yet.
 */
export default function AttachmentGrid({ attachments, onChange, onPreparingChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { attachmentFiles } = useServices().device;
  const { pickImages, prepareImages, isPreparing } = useImagePicker();
  const images = useLocalMedia(attachments);
  const gridWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const tileSize = Math.floor((gridWidth - (COLUMN_COUNT - 1) * SPACING.sm) / COLUMN_COUNT);
  const remainingCount = IMAGE_MAX_COUNT - attachments.length;

  function appendAttachments(newAttachments) {
    if (newAttachments.length > 0) onChange([...attachments, ...newAttachments]);
  }

  function removeAttachment(attachment) {
    onChange(attachments.filter((other) => other !== attachment));
    deleteAttachmentFiles(attachmentFiles, [attachment]);
  }

  function moveToFront(attachment) {
    onChange([attachment, ...attachments.filter((other) => other !== attachment)]);
  }

  const recoverImages = useEffectEvent(async () => {
    const uris = (await recoverPickedImageUris()).slice(0, remainingCount);
    if (uris.length > 0) appendAttachments(await prepareImages(uris));
  });
  useEffect(() => {
    recoverImages();
  }, []);

  useEffect(() => {
    onPreparingChange?.(isPreparing);
  }, [isPreparing, onPreparingChange]);

  return (
    <View style={[styles.grid, isPreparing && styles.preparing]}>
      {images.map((image, index) => (
        <AttachmentTile
          key={image.url}
          image={image}
          index={index}
          size={tileSize}
          onMakeCover={() => moveToFront(attachments[index])}
          onRemove={() => removeAttachment(attachments[index])}
        />
      ))}
      {remainingCount > 0 && (
        <Touchable
          label={t('images.add')}
          aria-busy={isPreparing}
          onPress={async () => appendAttachments(await pickImages(remainingCount))}
          style={[styles.addTile, { width: images.length === 0 ? '100%' : tileSize, minHeight: tileSize }]}
        >
          {isPreparing ? (
            <ActivityIndicator color={colors.muted} />
          ) : (
            <Icon name="images-outline" size={26} color="muted" />
          )}
          <Text variant="caption" color="muted" align="center">
            {images.length === 0
              ? t('images.add')
              : t('common.positionOf', { position: images.length, total: IMAGE_MAX_COUNT })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // A change made now would be overwritten when the picked images are appended.
  preparing: { pointerEvents: 'none' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
}));

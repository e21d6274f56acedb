import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IMAGE_MAX_COUNT } from '../../functions/shared/limits';
import { useAction } from '../../hooks/useAction';
import { useImagePicker } from '../../hooks/useImagePicker';
import { recoverPickedImageUris } from '../../services/device/imageAttachments';
import IconButton from '../ui/IconButton';

export default function AttachImagesButton({ attachmentCount, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pickImages, prepareImages, isPreparing } = useImagePicker();
  const remainingCount = IMAGE_MAX_COUNT - attachmentCount;
  const { runAction: attachImages } = useAction(async () => onPick(await pickImages(remainingCount)));

  // Android can end the app while its picker is open.
  const recoverImages = useEffectEvent(async () => {
    const uris = await recoverPickedImageUris();
    if (uris.length > 0) onPick(await prepareImages(uris));
  });
  useEffect(() => {
    recoverImages();
  }, []);

  if (isPreparing) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} style={styles.spinner} />;
  }
  return (
    <IconButton
      icon="image-outline"
      color="secondary"
      label={t('images.add')}
      disabled={remainingCount <= 0}
      onPress={attachImages}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});

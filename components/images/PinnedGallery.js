import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useOverlays } from '../../hooks/useOverlays';
import Tag from '../ui/Tag';
import Touchable from '../ui/Touchable';
import PinnedImage from './PinnedImage';
import SwipeArea from './SwipeArea';

const NO_PINS = [];

function OverlayButton({ text, icon, style, ...props }) {
  return (
    <Touchable style={[styles.overlay, style]} {...props}>
      <Tag label={text} icon={icon} color="onMedia" />
    </Touchable>
  );
}

/**
 * Shows `images` one at a time, never cropped, with `pins`: `{ id, number, note, imageIndex, x, y }`.
 * A tap opens the viewer, or calls `onAddPin({ imageIndex, x, y })` while that is set. Selecting a pin
 * shows its image. `horizontalMargin` is the padding of the parent, which also rounds the corners.
 */
export default function PinnedGallery({
  images,
  pins = NO_PINS,
  selectedPinId,
  onSelectPin,
  onAddPin,
  horizontalMargin = 0,
}) {
  const { t } = useTranslation();
  const { showImages } = useOverlays();
  const width = useWindowDimensions().width - 2 * horizontalMargin;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [arePinsVisible, setArePinsVisible] = useState(true);
  const [revealedPinId, setRevealedPinId] = useState(undefined);

  const selectedPin = pins.find((pin) => pin.id === selectedPinId);
  if (selectedPin?.id !== revealedPinId) {
    setRevealedPinId(selectedPin?.id);
    if (selectedPin) {
      setRequestedIndex(selectedPin.imageIndex);
      setArePinsVisible(true);
    }
  }
  if (images.length === 0) return null;

  const imageIndex = Math.min(requestedIndex, images.length - 1);
  const position = { position: imageIndex + 1, total: images.length };
  const stepImageIndex = (step) => setRequestedIndex((imageIndex + step + images.length) % images.length);
  const openViewer = () => showImages(images, { initialIndex: imageIndex });

  return (
    <View style={[styles.gallery, horizontalMargin > 0 && styles.rounded]}>
      <SwipeArea isEnabled={images.length > 1} onSwipe={stepImageIndex}>
        <PinnedImage
          image={images[imageIndex]}
          width={width}
          label={onAddPin ? t('images.pinHint') : t('images.open', position)}
          pins={arePinsVisible || onAddPin ? pins.filter((pin) => pin.imageIndex === imageIndex) : NO_PINS}
          selectedPinId={selectedPinId}
          onSelectPin={onSelectPin}
          onPress={onAddPin ? (point) => onAddPin({ imageIndex, ...point }) : openViewer}
        />
      </SwipeArea>

      {onAddPin && (
        <>
          <View aria-hidden style={[styles.overlay, styles.bottomStart, styles.hint]}>
            <Tag label={t('images.pinHint')} icon="locate-outline" color="onMedia" />
          </View>
          <OverlayButton
            text={t('images.zoom')}
            icon="expand-outline"
            label={t('images.open', position)}
            onPress={openViewer}
            style={styles.topEnd}
          />
        </>
      )}
      {!onAddPin && pins.length > 0 && (
        <OverlayButton
          role="switch"
          text={t('images.pins')}
          label={t('images.pins')}
          icon={arePinsVisible ? 'eye-outline' : 'eye-off-outline'}
          aria-checked={arePinsVisible}
          onPress={() => setArePinsVisible(!arePinsVisible)}
          style={styles.topEnd}
        />
      )}
      {images.length > 1 && (
        <OverlayButton
          text={t('common.positionOf', position)}
          icon="images-outline"
          label={t('images.next')}
          onPress={() => stepImageIndex(1)}
          style={styles.bottomEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { minHeight: 2 * TOUCH_TARGET_SIZE, justifyContent: 'center', overflow: 'hidden' },
  rounded: { borderRadius: RADIUS.card },
  overlay: {
    position: 'absolute',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  hint: { maxWidth: '72%', pointerEvents: 'none' },
  topEnd: { top: 0, end: 0 },
  bottomStart: { bottom: 0, start: 0 },
  bottomEnd: { bottom: 0, end: 0 },
});

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import Artwork from '../ui/Artwork';
import DirectionView from '../ui/DirectionView';
import Touchable from '../ui/Touchable';
import PinMarker from './PinMarker';

// A screen reader activates the image without a touch, and its pin goes to the centre.
const CENTER_POINT = { x: 0.5, y: 0.5 };

function toFraction(offset, length) {
  return Math.min(Math.max(offset / length, 0), 1);
}

/**
 * One whole image, `width` wide, with its `pins`. The layout is always left-to-right, so that a pin lands
 * on the same pixel in both languages. `onPress` receives the touched point as fractions `{ x, y }`.
 */
export default function PinnedImage({ image, width, label, pins, selectedPinId, onPress, onSelectPin }) {
  const { t } = useTranslation();
  const height = (width * image.height) / image.width;
  const touchedPointRef = useRef(CENTER_POINT);

  // The point is where the finger lands; it drifts before it lifts.
  function recordTouch({ nativeEvent: { locationX, locationY } }) {
    if (locationX === undefined) return;
    touchedPointRef.current = { x: toFraction(locationX, width), y: toFraction(locationY, height) };
  }

  function handlePress() {
    onPress(touchedPointRef.current);
    touchedPointRef.current = CENTER_POINT;
  }

  return (
    <DirectionView direction="ltr" style={{ width, height }}>
      <Artwork url={image.url} blurhash={image.blurhash} style={StyleSheet.absoluteFill} />
      <Pressable
        role="button"
        aria-label={label}
        onPressIn={recordTouch}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          label={
            pin.number
              ? t('images.pinWithNote', { number: pin.number, note: pin.note ?? '' })
              : t('images.newPin')
          }
          aria-selected={pin.id === selectedPinId}
          onPress={() => onSelectPin?.(pin.id)}
          style={[
            styles.pin,
            pin.id === selectedPinId && styles.selectedPin,
            { start: pin.x * width - TOUCH_TARGET_SIZE / 2, top: pin.y * height - TOUCH_TARGET_SIZE / 2 },
          ]}
        >
          <PinMarker isOnImage number={pin.number} isSelected={pin.id === selectedPinId} />
        </Touchable>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPin: { zIndex: 1 },
});

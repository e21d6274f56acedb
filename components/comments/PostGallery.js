import PinnedGallery from '../images/PinnedGallery';

const DRAFT_PIN_ID = 'draft';

/** The images of one version with its `pins`, and the pin that `target` is placing on them. */
export default function PostGallery({ images, pins, target, selectedPinId, onSelectPin, onPinPlaced }) {
  const draftPin = target.isPlacingPin && target.pin && { ...target.pin, id: DRAFT_PIN_ID };

  function placePin(point) {
    // The server drops a pin whose image the author has replaced in the meantime.
    target.setPin({ ...point, imageUrl: images[point.imageIndex].url });
    onPinPlaced(point);
  }

  return (
    <PinnedGallery
      images={images}
      pins={draftPin ? [...pins, draftPin] : pins}
      selectedPinId={selectedPinId ?? draftPin?.id}
      onSelectPin={onSelectPin}
      onAddPin={target.isPlacingPin ? placePin : undefined}
    />
  );
}

import PinnedGallery from '../images/PinnedGallery';

const DRAFT_PIN_ID = 'draft';

/** The images of one version with its `pins`, and the pin that `target` is placing on them. */
export default function PostGallery({ images, pins, target, selectedPinId, onSelectPin, onPlacePin }) {
  const draftPin = target.isPlacingPin && target.pin && { ...target.pin, id: DRAFT_PIN_ID };

  return (
    <PinnedGallery
      images={images}
      pins={draftPin ? [...pins, draftPin] : pins}
      selectedPinId={selectedPinId ?? draftPin?.id}
      onSelectPin={onSelectPin}
      onAddPin={target.isPlacingPin ? onPlacePin : undefined}
    />
  );
}

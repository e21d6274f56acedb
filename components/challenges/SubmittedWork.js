import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getImages } from '../../functions/shared/images';
import { toGalleryPins } from '../../utils/challenges/reviewDraft';
import PinMarker from '../images/PinMarker';
import PinnedGallery from '../images/PinnedGallery';
import Row from '../ui/Row';
import UserText from '../ui/UserText';
import ReviewCard from './ReviewCard';

/** A stored submission, and its review once it has one. `onRevealPin` scrolls the images into view. */
export default function SubmittedWork({ submission, onRevealPin }) {
  const [selectedPinId, setSelectedPinId] = useState(null);
  const pins = toGalleryPins(submission.pins ?? []);
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);

  function revealPin(pinId) {
    setSelectedPinId(pinId);
    onRevealPin();
  }

  return (
    <>
      <PinnedGallery
        images={getImages(submission)}
        pins={pins}
        selectedPinId={selectedPinId}
        onSelectPin={(pinId) => setSelectedPinId(pinId === selectedPinId ? null : pinId)}
        horizontalMargin={SPACING.lg}
      />
      {selectedPin && (
        <Row aria-live="polite">
          <PinMarker number={selectedPin.number} />
          <UserText containerStyle={styles.pinNote}>{selectedPin.note}</UserText>
        </Row>
      )}
      {submission.note ? <UserText color="secondary">{submission.note}</UserText> : null}
      {submission.state === 'reviewed' && (
        <ReviewCard submission={submission} pins={pins} onSelectPin={revealPin} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinNote: { flex: 1 },
});

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REVIEW_PIN_MAX_COUNT } from '../../functions/shared/limits';
import {
  EMPTY_REVIEW_DRAFT,
  getReviewErrors,
  hasReviewErrors,
  resolveDraftPins,
  toGalleryPins,
} from '../../utils/challenges/reviewDraft';
import { useDraft } from '../useDraft';
import { useOverlays } from '../useOverlays';

const NO_ERRORS = { score: null, review: null, pins: [] };

/** The autosaved review of the submission `submissionId`, whose work is `images`. */
export function useReviewForm(submissionId, images) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { draft, saveStatus, updateDraft, clearDraft } = useDraft(
    `review:${submissionId}`,
    EMPTY_REVIEW_DRAFT,
  );
  const [selectedPinId, selectPin] = useState(null);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const pins = toGalleryPins(resolveDraftPins(draft.pins, images));
  const errors = getReviewErrors({ ...draft, pins });

  const updatePins = (getPins) => updateDraft((current) => ({ pins: getPins(current.pins) }));

  function addPin({ imageIndex, x, y }) {
    if (pins.length >= REVIEW_PIN_MAX_COUNT) {
      showToast(t('review.pinLimit', { total: REVIEW_PIN_MAX_COUNT }), { tone: 'danger' });
      return;
    }
    const id = randomUUID();
    // The new pin replaces any pin without a note, so accidental taps do not accumulate pins.
    updatePins((draftPins) => [
      ...draftPins.filter((pin) => pin.text !== ''),
      { id, imageUrl: images[imageIndex].url, x, y, text: '' },
    ]);
    selectPin(id);
  }

  /** Returns the review as the server takes it, or shows the errors and returns null. */
  function validateReview() {
    setHasTriedToSend(true);
    if (hasReviewErrors(errors)) return null;

    const sentPins = pins.map(({ imageIndex, x, y, text }) => ({ imageIndex, x, y, text }));
    return { score: draft.score, review: draft.review, pins: sentPins };
  }

  return {
    score: draft.score,
    review: draft.review,
    pins,
    selectedPinId,
    saveStatus,
    errors: hasTriedToSend ? errors : NO_ERRORS,
    setScore: (score) => updateDraft({ score }),
    setReview: (review) => updateDraft({ review }),
    setPinText: (id, text) =>
      updatePins((draftPins) => draftPins.map((pin) => (pin.id === id ? { ...pin, text } : pin))),
    removePin: (id) => updatePins((draftPins) => draftPins.filter((pin) => pin.id !== id)),
    addPin,
    selectPin,
    validateReview,
    clearDraft,
  };
}

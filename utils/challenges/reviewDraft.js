import { REVIEW_MAX_LENGTH, REVIEW_PIN_MAX_LENGTH } from '../../functions/shared/limits';
import { isBlank } from '../../functions/shared/text';

/** A pin of the draft is `{ id, imageUrl, x, y, text }`. */
export const EMPTY_REVIEW_DRAFT = { score: null, review: '', pins: [] };

/**
 * Returns the draft's pins with the `imageIndex` that their image has in `images`. The member can edit their
 * work between two claims, so a pin follows its image, and is left out when that image is gone.
 */
export function resolveDraftPins(draftPins, images) {
  return draftPins
    .map((pin) => ({ ...pin, imageIndex: images.findIndex((image) => image.url === pin.imageUrl) }))
    .filter((pin) => pin.imageIndex >= 0);
}

/** Returns the pins of a draft or of a stored review in the form that PinnedGallery takes. */
export function toGalleryPins(pins) {
  return pins.map((pin, index) => ({ id: index, ...pin, number: index + 1, note: pin.text }));
}

function getTextError(text, maxLength) {
  if (isBlank(text)) return 'required';
  return text.trim().length > maxLength ? 'tooLong' : null;
}

/** Returns `{ score, review, pins }` with 'required', 'tooLong' or null for each; `pins` is a list. */
export function getReviewErrors({ score, review, pins }) {
  return {
    score: score === null ? 'required' : null,
    review: getTextError(review, REVIEW_MAX_LENGTH),
    pins: pins.map((pin) => getTextError(pin.text, REVIEW_PIN_MAX_LENGTH)),
  };
}

export function hasReviewErrors(errors) {
  return Object.values(errors).flat().some(Boolean);
}

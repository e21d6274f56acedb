import { getImageFileUrls, getImages } from './images.js';

export const WAVEFORM_BAR_COUNT = 32;
export const WAVEFORM_MAX_LEVEL = 100;

/** The content fields of a message that was deleted by its sender or removed by moderators. */
export const BLANK_MESSAGE_FIELDS = {
  text: null,
  mediaUrl: null,
  imageDetails: null,
  durationSec: null,
  waveform: null,
};

/** Returns the image of an image message as a list of one, and an empty list for any other message. */
export function getMessageImages({ type, mediaUrl, imageDetails }) {
  return type === 'image' && mediaUrl ? getImages({ imageUrls: [mediaUrl], imageDetails }) : [];
}

export function getMessageFileUrls(message) {
  if (message.type === 'image') return getImageFileUrls(getMessageImages(message));
  return message.mediaUrl ? [message.mediaUrl] : [];
}

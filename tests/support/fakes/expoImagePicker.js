import { createId } from '../createId';
import { writeCacheFile } from './expoFileSystem';

const queuedAnswers = [];

/** A fake image file holds its dimensions, which the fake manipulator reads. */
export function writeImageFile({ width = 1600, height = 1200, extension = 'jpg' } = {}) {
  const fileName = `${createId('image')}.${extension}`;
  const uri = writeCacheFile(fileName, JSON.stringify({ width, height }));
  return {
    uri,
    fileName,
    width,
    height,
    type: 'image',
    mimeType: `image/${extension.replace('jpg', 'jpeg')}`,
  };
}

/** Sets the next answer of the picker: a count of images, or a list of `{ width, height, extension }`. */
export function queuePickedImages(images) {
  queuedAnswers.push(typeof images === 'number' ? Array.from({ length: images }, () => ({})) : images);
}

export function queuePickerError(error) {
  queuedAnswers.push(error);
}

export function resetImagePicker() {
  queuedAnswers.length = 0;
}

/** With no queued answer the member cancels. A `selectionLimit` of 0 means no limit. */
export async function launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit } = {}) {
  const answer = queuedAnswers.shift();
  if (answer instanceof Error) throw answer;
  if (!answer) return { canceled: true, assets: null };

  const maxCount = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  return { canceled: false, assets: answer.slice(0, maxCount).map(writeImageFile) };
}

export async function getPendingResultAsync() {
  return null;
}

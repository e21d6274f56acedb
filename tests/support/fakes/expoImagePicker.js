import { createId } from '../core/createId';
import { writeCacheFile } from './expoFileSystem';

const queuedResults = [];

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

/** Sets the next result of the picker: a count of images, or a list of `{ width, height, extension }`. */
export function queuePickedImages(images) {
  queuedResults.push(typeof images === 'number' ? Array.from({ length: images }, () => ({})) : images);
}

export function queuePickerError(error) {
  queuedResults.push(error);
}

export function resetImagePicker() {
  queuedResults.length = 0;
}

/** With no queued result the member cancels. A `selectionLimit` of 0 means no limit. */
export async function launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit } = {}) {
  const result = queuedResults.shift();
  if (result instanceof Error) throw result;
  if (!result) return { canceled: true, assets: null };

  const maxCount = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  return { canceled: false, assets: result.slice(0, maxCount).map(writeImageFile) };
}

export async function getPendingResultAsync() {
  return null;
}

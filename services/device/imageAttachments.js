import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createRefusal } from '../firebase/errors';
import { applyRequestTimeout } from '../firebase/requestTimeout';

// WebP keeps transparency, shows on both platforms, and holds at most 16,383 pixels a side.
const MAX_HEIGHT = 16_000;
const DISPLAY_ENCODINGS = {
  image: { maxWidth: 2048, quality: 0.92 },
  avatar: { maxWidth: 512, quality: 0.85 },
};
const THUMBNAIL_ENCODING = { maxWidth: 900, quality: 0.8 };
const THUMBNAIL_MAX_HEIGHT_RATIO = 1.5;
const BLURHASH_TIMEOUT_MS = 3000;

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Encodes the top `cropHeight` pixels of `sourceImage`. Encoding from pixels drops EXIF, GPS included. */
async function encodeImage(sourceImage, { maxWidth, quality }, cropHeight = sourceImage.height) {
  const { width } = sourceImage;
  const scale = Math.min(1, maxWidth / width, MAX_HEIGHT / cropHeight);
  const context = ImageManipulator.manipulate(sourceImage);
  if (cropHeight < sourceImage.height) context.crop({ originX: 0, originY: 0, width, height: cropHeight });
  if (scale < 1) context.resize({ width: Math.round(width * scale) });

  const image = await renderImage(context);
  try {
    return await image.saveAsync({ format: SaveFormat.WEBP, compress: quality });
  } finally {
    image.release();
  }
}

// The placeholder is optional, and on iOS hashing never settles when the file fails to load.
async function generateBlurhash(uri) {
  try {
    return await applyRequestTimeout(Image.generateBlurhashAsync(uri, [4, 3]), BLURHASH_TIMEOUT_MS);
  } catch {
    return null;
  }
}

/** Turns the picked file at `uri` into an outbox attachment of `kind`: 'image' or 'avatar'. */
export async function createImageAttachment(attachmentFiles, { uri, kind }) {
  // Rendering applies the EXIF orientation, so the dimensions below are the upright ones.
  const sourceImage = await renderImage(ImageManipulator.manipulate(uri)).catch((error) => {
    throw createRefusal('unreadableImage', `cannot decode ${uri}: ${error.message}`);
  });

  try {
    const { uri: displayUri, width, height } = await encodeImage(sourceImage, DISPLAY_ENCODINGS[kind]);
    const attachment = { kind, fileName: await attachmentFiles.storeFile(displayUri), width, height };
    if (kind === 'avatar') return attachment;

    const cropHeight = Math.min(
      sourceImage.height,
      Math.round(sourceImage.width * THUMBNAIL_MAX_HEIGHT_RATIO),
    );
    const thumbnail = await encodeImage(sourceImage, THUMBNAIL_ENCODING, cropHeight);
    const blurhash = await generateBlurhash(thumbnail.uri);
    return { ...attachment, thumbFileName: await attachmentFiles.storeFile(thumbnail.uri), blurhash };
  } finally {
    sourceImage.release();
  }
}

function getAssetUris(pickerResult) {
  return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

/** Opens the system picker, which needs no permission. `maxCount` is at least 1: 0 would mean unlimited. */
export async function pickImageUris(maxCount) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  }).catch((error) => {
    const reason = /permission/i.test(`${error.code} ${error.message}`)
      ? 'photoAccessDenied'
      : 'unreadableImage';
    throw createRefusal(reason, `launchImageLibraryAsync failed: ${error.message}`);
  });
  return getAssetUris(result).slice(0, maxCount);
}

/** Returns the selection that was in progress when Android ended the app behind the picker. */
export async function recoverPickedImageUris() {
  return getAssetUris(await getPendingResultAsync());
}

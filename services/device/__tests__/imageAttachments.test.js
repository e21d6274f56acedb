import { File } from 'expo-file-system';

import { purgeCache, writeCacheFile } from '../../../tests/support/fakes/expoFileSystem';
import { queuePickerError, writeImageFile } from '../../../tests/support/fakes/expoImagePicker';
import { attachmentFiles } from '../attachmentFiles';
import { createImageAttachment, pickImageUris } from '../imageAttachments';

function attachImage(image) {
  return createImageAttachment(attachmentFiles, { uri: writeImageFile(image).uri, kind: 'image' });
}

test('a HEIC photo is re-encoded, which drops its EXIF, into a format that both platforms show', async () => {
  const attachment = await attachImage({ width: 3024, height: 4032, extension: 'heic' });

  expect(attachment).toMatchObject({ fileName: expect.stringMatching(/\.webp$/), width: 2048, height: 2731 });
});

test('a PNG is re-encoded into a format that keeps transparency', async () => {
  expect(await attachImage({ extension: 'png' })).toMatchObject({
    fileName: expect.stringMatching(/\.webp$/),
    thumbFileName: expect.stringMatching(/\.webp$/),
  });
});

test('a long page design keeps its full size', async () => {
  expect(await attachImage({ width: 1440, height: 9000 })).toMatchObject({ width: 1440, height: 9000 });
});

test('a small image is not enlarged', async () => {
  expect(await attachImage({ width: 300, height: 200 })).toMatchObject({ width: 300, height: 200 });
});

test('an attachment outlives a purge of the cache directory', async () => {
  const { fileName } = await attachImage();

  purgeCache();

  expect(new File(attachmentFiles.getFileUri(fileName)).exists).toBe(true);
});

test('a file that is not an image is refused with its cause', async () => {
  const uri = writeCacheFile('notes.jpg', 'plain text');

  await expect(createImageAttachment(attachmentFiles, { uri, kind: 'image' })).rejects.toMatchObject({
    details: { reason: 'unreadableImage' },
  });
});

test('a picker that the system refuses reports denied photo access', async () => {
  queuePickerError(
    Object.assign(new Error('Missing photo library permission'), { code: 'ERR_MISSING_PERMISSION' }),
  );

  await expect(pickImageUris(1)).rejects.toMatchObject({ details: { reason: 'photoAccessDenied' } });
});

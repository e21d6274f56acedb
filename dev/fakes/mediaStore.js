import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** A MediaStore that keeps files in the app's document directory. Only this phone can open its URLs. */
export function createFakeMediaStore() {
  const directory = new Directory(Paths.document, 'media');

  return {
    async upload(localUri, kind, { onProgress } = {}) {
      const source = new File(localUri);
      const destination = new File(directory, `${kind}-${randomUUID()}${source.extension}`);
      directory.create({ idempotent: true });
      await source.copy(destination);
      onProgress?.(1);
      return { url: destination.uri };
    },

    async remove(url) {
      const file = new File(url);
      if (url.startsWith(directory.uri) && file.exists) file.delete();
    },
  };
}

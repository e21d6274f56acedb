import { createId } from './core/createId';
import { File, writeCacheFile } from './fakes/expoFileSystem';
import { waitUntil } from './core/waitUntil';

/** The tests that every MediaStore passes. `readUrl(url)` resolves to the file's text, or to null. */
export function describeMediaStoreContract({ createStore, readUrl }) {
  describe('the MediaStore contract', () => {
    test.each([
      ['image', 'webp'],
      ['avatar', 'jpg'],
      ['voice', 'm4a'],
    ])('an uploaded %s is served at the returned URL', async (kind, extension) => {
      const store = await createStore();
      const contents = createId('contents');

      const { url } = await store.upload(writeCacheFile(`upload.${extension}`, contents), kind);

      expect(await readUrl(url)).toBe(contents);
    });

    test('an upload outlives its local file', async () => {
      const store = await createStore();
      const localUri = writeCacheFile('upload.webp', 'contents');
      const { url } = await store.upload(localUri, 'image');

      new File(localUri).delete();

      expect(await readUrl(url)).toBe('contents');
    });

    test('two uploads of one file get different URLs', async () => {
      const store = await createStore();
      const localUri = writeCacheFile('upload.webp');

      expect(await store.upload(localUri, 'image')).not.toEqual(await store.upload(localUri, 'image'));
    });

    test('progress ends at 1', async () => {
      const store = await createStore();
      const onProgress = jest.fn();

      await store.upload(writeCacheFile('upload.webp'), 'image', { onProgress });

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('uploading a missing file rejects', async () => {
      const store = await createStore();

      await expect(store.upload('file:///app/cache/missing.webp', 'image')).rejects.toThrow();
    });

    test('a removed file is no longer served', async () => {
      const store = await createStore();
      const { url } = await store.upload(writeCacheFile('upload.webp'), 'image');

      await store.remove(url);

      await waitUntil(async () => expect(await readUrl(url)).toBeNull());
    });

    test('removing a file twice succeeds', async () => {
      const store = await createStore();
      const { url } = await store.upload(writeCacheFile('upload.webp'), 'image');
      await store.remove(url);

      await expect(store.remove(url)).resolves.toBeUndefined();
    });
  });
}

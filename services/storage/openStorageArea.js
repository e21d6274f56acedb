import { parseJson } from './jsonStorage';

// Arabic takes two bytes per UTF-16 unit in UTF-8 and Latin one, so this errs on the large side.
const BYTES_PER_CHARACTER = 2;

async function readEntries(storage, keyPrefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return keys.length > 0 ? storage.multiGet(keys) : [];
}

/**
 * Loads every value under `keyPrefix`, so that reads are synchronous. A corrupt value reads as null.
 * `isReadable` is false when the storage itself could not be read.
 */
export async function openStorageArea(storage, keyPrefix) {
  const storedEntries = await readEntries(storage, keyPrefix).catch(() => null);
  const entries = new Map();
  let byteCount = 0;
  let isClosed = false;

  function deleteEntry(key) {
    byteCount -= entries.get(key)?.byteCount ?? 0;
    entries.delete(key);
  }

  function setEntry(key, value, json) {
    const entryByteCount = (keyPrefix.length + key.length + json.length) * BYTES_PER_CHARACTER;
    deleteEntry(key);
    entries.set(key, { value, byteCount: entryByteCount });
    byteCount += entryByteCount;
  }

  /** Resolves to false when the value could not be stored, as on a full phone. */
  async function writeValue(key, value) {
    if (isClosed) return false;

    const json = JSON.stringify(value);
    setEntry(key, value, json);
    return storage.setItem(keyPrefix + key, json).then(
      () => true,
      () => false,
    );
  }

  async function removeValues(keys) {
    if (keys.length === 0) return;

    keys.forEach(deleteEntry);
    await storage.multiRemove(keys.map((key) => keyPrefix + key)).catch(console.warn);
  }

  /** Removes every value and ignores later writes, such as those of a screen that is unmounting. */
  function destroyArea() {
    isClosed = true;
    return removeValues([...entries.keys()]);
  }

  storedEntries?.forEach(([key, json]) => setEntry(key.slice(keyPrefix.length), parseJson(json), json ?? ''));

  return {
    isReadable: storedEntries !== null,
    getKeys: () => [...entries.keys()],
    getByteCount: () => byteCount,
    readValue: (key) => entries.get(key)?.value ?? null,
    writeValue,
    removeValues,
    destroyArea,
  };
}

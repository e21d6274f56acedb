/** Returns null for a missing or corrupt value. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null when the value of `key` is missing, corrupt or unreadable. */
export async function readJson(storage, key) {
  return parseJson(await storage.getItem(key).catch(() => null));
}

/** Resolves to false when the value could not be stored, as on a full phone. */
export function writeJson(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
}

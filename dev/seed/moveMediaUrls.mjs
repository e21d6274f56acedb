import { isDeepStrictEqual } from 'node:util';

const SUBCOLLECTIONS = ['comments', 'messages'];

function replaceInValue(value, oldText, newText) {
  if (typeof value === 'string') return value.replaceAll(oldText, newText);
  if (Array.isArray(value)) return value.map((entry) => replaceInValue(entry, oldText, newText));
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [key, replaceInValue(entry, oldText, newText)]),
  );
}

/** Seeded URLs hold the computer's address, so stored documents are rewritten when that changes. */
export async function moveMediaUrls(firestore, oldBaseUrl, newBaseUrl) {
  const queries = [
    ...(await firestore.listCollections()),
    ...SUBCOLLECTIONS.map((name) => firestore.collectionGroup(name)),
  ];
  const snapshots = (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);

  const batch = firestore.batch();
  for (const snapshot of snapshots) {
    const fields = replaceInValue(snapshot.data(), oldBaseUrl, newBaseUrl);
    if (!isDeepStrictEqual(fields, snapshot.data())) batch.set(snapshot.ref, fields);
  }
  await batch.commit();
}

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { waitForTriggers as waitForSuiteTriggers } from '../../../dev/emulators/waitForTriggers.mjs';
import { toDocument } from '../../../functions/core/documents.js';
import { waitUntil } from './waitUntil.js';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this test through `npm test`.');
}

// The default app, so that code imported from functions/ uses it too.
const adminApp = initializeApp();

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);
// The phone presets define `window`, which would make the SDK choose its browser transport.
adminFirestore.settings({ fallback: false });

/** Returns `{ id, ...fields }`, or null when the document does not exist. */
export async function getDocument(documentPath) {
  return toDocument(await adminFirestore.doc(documentPath).get());
}

/** Returns the documents of `collectionPath` whose fields equal `filters`. */
export async function findDocuments(collectionPath, filters = {}) {
  const [firstFilter, ...otherFilters] = Object.entries(filters);
  const collection = adminFirestore.collection(collectionPath);
  // A query on several fields would count as one that needs an entry in firestore.indexes.json.
  const { docs } = await (
    firstFilter ? collection.where(firstFilter[0], '==', firstFilter[1]) : collection
  ).get();
  return docs
    .filter((snapshot) => otherFilters.every(([field, value]) => snapshot.get(field) === value))
    .map(toDocument);
}

/** Waits until the document exists and matches `expectedFields` as in toMatchObject, then returns it. */
export function waitForDocument(documentPath, expectedFields = {}) {
  return waitUntil(async () => {
    const document = await getDocument(documentPath);
    if (!document) throw new Error(`document ${documentPath} does not exist`);
    expect(document).toMatchObject(expectedFields);
    return document;
  });
}

/** Waits until no trigger is queued, so that a test can assert that something did not happen. */
export function waitForTriggers() {
  return waitForSuiteTriggers(adminFirestore);
}

export async function closeAdmin() {
  await adminFirestore.terminate();
  await deleteApp(adminApp);
}

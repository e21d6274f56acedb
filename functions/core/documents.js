import { getFirestore } from 'firebase-admin/firestore';

import { createRefusal } from './refusal.js';

// The default of 5 runs out when a few dozen calls contend for one document.
const TRANSACTION_MAX_ATTEMPT_COUNT = 15;

export function getReference(...pathSegments) {
  return getFirestore().doc(pathSegments.join('/'));
}

/** Returns `{ id, ...fields }`, or null when the document does not exist. */
export function toDocument(snapshot) {
  return snapshot?.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Reads inside `transaction` when one is given. */
export async function readDocument(reference, transaction) {
  return toDocument(await (transaction ? transaction.get(reference) : reference.get()));
}

/** As readDocument, but a missing document is a `notFound` refusal. */
export async function requireDocument(reference, transaction) {
  const document = await readDocument(reference, transaction);
  if (!document) throw createRefusal('notFound', `document ${reference.path} does not exist`);
  return document;
}

export function runTransaction(updateFunction) {
  return getFirestore().runTransaction(updateFunction, { maxAttempts: TRANSACTION_MAX_ATTEMPT_COUNT });
}

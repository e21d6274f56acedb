import { getFirestore } from 'firebase-admin/firestore';

import { runTransaction, toDocument } from '../core/documents.js';

const DELETION_PAGE_SIZE = 100;

/** Returns a `buildQuery` for the documents of `collection` whose `field` holds the member's uid. */
export function matchField(collection, field) {
  return (userId) => getFirestore().collection(collection).where(field, '==', userId);
}

/** As matchField, across every subcollection with that name. */
export function matchGroupField(collection, field) {
  return (userId) => getFirestore().collectionGroup(collection).where(field, '==', userId);
}

/**
 * Defines a step that calls `erase(transaction, { reference, document, state })` for a page of
 * `buildQuery(userId)`. `erase` must take the document out of that query, which is why no cursor is needed.
 * `processPage(state)` resolves to true while documents may remain.
 */
export function defineDeletionStep({ name, buildQuery, erase }) {
  function processPage(state) {
    return runTransaction(async (transaction) => {
      const { docs } = await transaction.get(buildQuery(state.userId).limit(DELETION_PAGE_SIZE));
      docs.forEach((snapshot) =>
        erase(transaction, { reference: snapshot.ref, document: toDocument(snapshot), state }),
      );
      return docs.length === DELETION_PAGE_SIZE;
    });
  }

  return { name, processPage };
}

/** As defineDeletionStep, for an `erase({ document, state })` that runs its own transaction. */
export function defineDelegatedStep({ name, buildQuery, erase }) {
  async function processPage(state) {
    const { docs } = await buildQuery(state.userId).limit(DELETION_PAGE_SIZE).get();
    await Promise.all(docs.map((snapshot) => erase({ document: toDocument(snapshot), state })));
    return docs.length === DELETION_PAGE_SIZE;
  }

  return { name, processPage };
}

export function deleteDocument(transaction, { reference }) {
  transaction.delete(reference);
}

/** Defines a step that deletes the documents of `collection` whose `field` is the member. */
export function defineDeleteStep(collection, field) {
  return defineDeletionStep({
    name: `${collection}.${field}`,
    buildQuery: matchField(collection, field),
    erase: deleteDocument,
  });
}

/** Defines a step that keeps those documents, and sets `field` and each of `otherFields` to null. */
export function defineUnlinkStep(collection, field, otherFields = []) {
  const nullFields = Object.fromEntries([field, ...otherFields].map((name) => [name, null]));
  return defineDeletionStep({
    name: `${collection}.${field}`,
    buildQuery: matchField(collection, field),
    erase: (transaction, { reference }) => transaction.update(reference, nullFields),
  });
}

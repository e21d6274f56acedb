import DataLoader from 'dataloader';
import {
  Timestamp,
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { IN_FILTER_MAX_COUNT, PAGE_SIZE } from '../../functions/shared/limits';

// Every read here comes from the server. Offline, Firestore's own cache answers "no documents", which
// would replace what the phone has stored with an empty list.

function toJsonValue(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(toJsonValue);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, toJsonValue(entry)]));
}

/** Returns `{ id, ...fields }` with timestamps as milliseconds, or null for a missing document. */
export function toDocument(snapshot) {
  if (!snapshot.exists()) return null;
  return { ...toJsonValue(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id };
}

export async function fetchDocument(firestore, ...pathSegments) {
  return toDocument(await getDocFromServer(doc(firestore, ...pathSegments)));
}

export async function fetchDocuments(documentsQuery) {
  return (await getDocsFromServer(documentsQuery)).docs.map(toDocument);
}

// A cursor is stored as JSON, and keeps a timestamp's full precision.
function toCursor(snapshot, orderField) {
  const value = snapshot.get(orderField);
  return value instanceof Timestamp
    ? { seconds: value.seconds, nanoseconds: value.nanoseconds, id: snapshot.id }
    : { value, id: snapshot.id };
}

function getCursorValue(cursor) {
  return 'seconds' in cursor ? new Timestamp(cursor.seconds, cursor.nanoseconds) : cursor.value;
}

function createPageQuery(baseQuery, { orderField, direction = 'desc', cursor, pageSize = PAGE_SIZE }) {
  return query(
    baseQuery,
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    ...(cursor ? [startAfter(getCursorValue(cursor), cursor.id)] : []),
    limit(pageSize),
  );
}

function toPage({ docs }, { orderField, pageSize = PAGE_SIZE }) {
  return {
    items: docs.map(toDocument),
    nextCursor: docs.length < pageSize ? null : toCursor(docs.at(-1), orderField),
  };
}

/**
 * Returns `{ items, nextCursor }`; `nextCursor` is null on the last page. `baseQuery` has filters only.
 * `options` is `{ orderField, direction = 'desc', cursor, pageSize = PAGE_SIZE }`.
 */
export async function fetchPage(baseQuery, options) {
  return toPage(await getDocsFromServer(createPageQuery(baseQuery, options)), options);
}

function subscribeToServerSnapshots(source, onSnapshotFromServer, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onSnapshotFromServer(snapshot);
    },
    onError,
  );
}

export function subscribeToDocument(reference, onData, onError) {
  return subscribeToServerSnapshots(reference, (snapshot) => onData(toDocument(snapshot)), onError);
}

export function subscribeToDocuments(documentsQuery, onData, onError) {
  return subscribeToServerSnapshots(documentsQuery, ({ docs }) => onData(docs.map(toDocument)), onError);
}

/** The live form of fetchPage. */
export function subscribeToPage(baseQuery, options, onData, onError) {
  const pageQuery = createPageQuery(baseQuery, options);
  return subscribeToServerSnapshots(pageQuery, (snapshot) => onData(toPage(snapshot, options)), onError);
}

/** Returns one document or null per id, in the order of `ids` (at most IN_FILTER_MAX_COUNT). */
export async function fetchDocumentsById(firestore, collectionName, ids) {
  if (ids.length === 0) return [];

  const documents = await fetchDocuments(
    query(collection(firestore, collectionName), where(documentId(), 'in', ids)),
  );
  return ids.map((id) => documents.find((document) => document.id === id) ?? null);
}

/** Returns a loader whose `load(id)` calls in one tick share one query. */
export function createDocumentLoader(firestore, collectionName) {
  return new DataLoader((ids) => fetchDocumentsById(firestore, collectionName, ids), {
    cache: false,
    maxBatchSize: IN_FILTER_MAX_COUNT,
  });
}

import { buildDocuments } from './buildDocuments.js';
import { readContent } from './readContent.js';

const GRPC_ALREADY_EXISTS = 6;

/** Returns false when the document exists. create() is atomic, so a concurrent staff edit survives. */
async function createIfAbsent(collection, { id, ...fields }) {
  try {
    await collection.doc(id).create(fields);
    return true;
  } catch (error) {
    if (error.code === GRPC_ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

/**
 * Creates the documents of contentDirectory that do not exist in firestore (a firebase-admin instance).
 * challengeStartDate is the Date on which the first challenge opens; without it no challenge is written.
 * Returns { createdCount, skippedCount }.
 */
export async function importContent({ firestore, contentDirectory, mediaBaseUrl, challengeStartDate }) {
  const content = await readContent(contentDirectory);
  const documentsByCollection = buildDocuments(content, { mediaBaseUrl, challengeStartDate });

  const results = await Promise.all(
    Object.entries(documentsByCollection).flatMap(([collectionName, documents]) =>
      documents.map((document) => createIfAbsent(firestore.collection(collectionName), document)),
    ),
  );

  const createdCount = results.filter(Boolean).length;
  return { createdCount, skippedCount: results.length - createdCount };
}

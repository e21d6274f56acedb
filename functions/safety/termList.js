import { getReference, readDocument } from '../core/documents.js';
import { TERM_LIST_PATH } from '../shared/safety.js';

/** Returns an empty list when the document is missing or its field was mistyped in the console. */
export async function readListedTerms(transaction) {
  const termList = await readDocument(getReference(TERM_LIST_PATH), transaction);
  return Array.isArray(termList?.terms) ? termList.terms : [];
}

import { getReference, readDocument } from '../core/documents.js';
import { getListedTerms, TERM_LIST_PATH } from '../shared/safety.js';

export async function readListedTerms(transaction) {
  return getListedTerms(await readDocument(getReference(TERM_LIST_PATH), transaction));
}

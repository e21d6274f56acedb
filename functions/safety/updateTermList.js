import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createTextSchema } from '../core/schemas.js';
import { TERM_LIST_PATH, TERM_MAX_COUNT, TERM_MAX_LENGTH } from '../shared/safety.js';
import { normalizeSearchText } from '../shared/text.js';
import { readListedTerms } from './termList.js';

function addTerm(terms, term) {
  if (!normalizeSearchText(term)) {
    throw createRefusal('termUnmatchable', `term must hold a letter or a digit, received ${term}`);
  }
  if (terms.length >= TERM_MAX_COUNT) {
    throw createRefusal('termListFull', `the term list holds at most ${TERM_MAX_COUNT} terms`);
  }
  return [term, ...terms];
}

/** Adds or removes one term, so two moderators never overwrite each other. Returns `{ terms }`. */
export const updateTermList = defineCallable({
  access: 'moderator',
  schema: z.object({ term: createTextSchema(TERM_MAX_LENGTH), isListed: z.boolean() }),
  handler({ input: { term, isListed } }) {
    return runTransaction(async (transaction) => {
      const otherTerms = (await readListedTerms(transaction)).filter((listedTerm) => listedTerm !== term);
      const terms = isListed ? addTerm(otherTerms, term) : otherTerms;
      transaction.set(getReference(TERM_LIST_PATH), { terms });
      return { terms };
    });
  },
});

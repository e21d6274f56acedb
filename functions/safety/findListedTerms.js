import { normalizeSearchText } from '../shared/text.js';

// Arabic joins conjunctions, prepositions and the article to the front of a word: "وبالكلمة", "للكلمة".
const ARABIC_PROCLITICS = '[وف]?(?:[بك]?(?:ال)*|لل?)';

/**
 * Returns the `terms` that occur in `text` as whole words, whatever their case, diacritics, tatweel or
 * hamza forms. Entries that staff mistyped in the console (empty, or not strings) match nothing.
 */
export function findListedTerms(text, terms) {
  const normalizedText = normalizeSearchText(text);

  return terms.filter((term) => {
    // A normalized term holds only letters, digits and spaces, so it needs no escaping.
    const normalizedTerm = typeof term === 'string' ? normalizeSearchText(term) : '';
    if (!normalizedTerm) return false;
    return new RegExp(`(?:^| )${ARABIC_PROCLITICS}${normalizedTerm}(?: |$)`).test(normalizedText);
  });
}

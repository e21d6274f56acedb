import { normalizeSearchText } from '../shared/text.js';

// Arabic joins conjunctions, prepositions and the article to the front of a word: "وبالكلمة", "للكلمة".
const ARABIC_PROCLITICS = '[وف]?(?:[بك]?(?:ال)*|لل?)';

/**
 * Returns the `terms` that occur in `text` as whole words, whatever their case, diacritics, tatweel or
 * hamza forms. A term without a letter or a digit matches nothing.
 */
export function findListedTerms(text, terms) {
  const normalizedText = normalizeSearchText(text);

  return terms.filter((term) => {
    // A normalized term holds only letters, digits and spaces, so it needs no escaping.
    const normalizedTerm = normalizeSearchText(term);
    if (!normalizedTerm) return false;
    return new RegExp(`(?:^| )${ARABIC_PROCLITICS}${normalizedTerm}(?: |$)`).test(normalizedText);
  });
}

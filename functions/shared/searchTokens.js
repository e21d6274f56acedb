import { normalizeSearchText } from './text.js';

const TOKEN_MIN_LENGTH = 2;
const TOKEN_MAX_LENGTH = 12;
const TOKEN_MAX_COUNT = 200;
// "والتكوين", "بالألوان" and "للتصميم" carry a particle in front of the definite article.
const PARTICLE_WITH_ARTICLE = /^(?:[وبفك]ال|لل)(?=\p{L}{3})/u;
const UNFINISHED_LAST_WORD = /(?:^| )ال\p{L}?$/u;

/** Returns the words of `text` in the form that `searchTokens` holds, longest first. */
export function getSearchWords(text) {
  return normalizeSearchText(text)
    .split(' ')
    .map((word) => [...word].slice(0, TOKEN_MAX_LENGTH).join(''))
    .filter((word) => word.length >= TOKEN_MIN_LENGTH)
    .sort((first, second) => second.length - first.length);
}

/** Tokens omit the definite article, so "الت" cannot match "التكوين" until a second letter follows it. */
export function endsWithUnfinishedWord(text) {
  return UNFINISHED_LAST_WORD.test(normalizeSearchText(text));
}

function getPrefixes(word) {
  const letters = [...word];
  return letters.map((_, index) => letters.slice(0, index + 1).join('')).slice(TOKEN_MIN_LENGTH - 1);
}

/** Returns every word prefix of `texts`, for `array-contains` queries. Non-strings are skipped. */
export function getSearchTokens(...texts) {
  const words = texts
    .filter((text) => typeof text === 'string')
    .flatMap((text) => normalizeSearchText(text).split(' '))
    .flatMap((word) => [word, word.replace(PARTICLE_WITH_ARTICLE, '')])
    .flatMap(getSearchWords);
  return [...new Set(words.flatMap(getPrefixes))].slice(0, TOKEN_MAX_COUNT);
}

/** Firestore filters on one word of a search; this checks the others. */
export function matchesSearchWords(document, searchWords) {
  return searchWords.every((word) => document.searchTokens?.includes(word));
}

import { findListedTerms } from '../findListedTerms.js';

test.each([
  ['another letter case', 'Cheap FOLLOWERS here', 'followers'],
  ['a phrase across punctuation', 'buy, followers!', 'buy followers'],
  ['diacritics and tatweel', 'هذا اِحْتِيـــال', 'احتيال'],
  ['another hamza form', 'انت احمق', 'أحمق'],
  ['the definite article', 'هذا الاحتيال', 'احتيال'],
  ['a conjunction and a preposition', 'وبالاحتيال يربح', 'احتيال'],
  ['an invisible mark inside the word', 'sc\u200Bam', 'scam'],
])('a term matches despite %s', (_description, text, term) => {
  expect(findListedTerms(text, [term])).toEqual([term]);
});

test('a term does not match inside a longer word', () => {
  expect(findListedTerms('a classic assortment', ['ass'])).toEqual([]);
});

test('punctuation in a term is not read as a pattern', () => {
  expect(findListedTerms('scam', ['s.*m', '(scam'])).toEqual(['(scam']);
});

test('a term without a letter or a digit matches nothing', () => {
  expect(findListedTerms('any text!!', ['', ' ', '!!'])).toEqual([]);
});

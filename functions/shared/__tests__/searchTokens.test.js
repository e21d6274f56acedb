import { getSearchTokens, getSearchWords, matchesSearchWords } from '../searchTokens.js';

function isFound(searchText, title) {
  return matchesSearchWords({ searchTokens: getSearchTokens(title) }, getSearchWords(searchText));
}

test.each([
  ['الوان', 'نظرية الألوان'],
  ['تصميم', 'تَصْمِيـــم'],
  ['هويه', 'هوية محمصة'],
  ['مستوي', 'مستوى'],
  ['تكوين', 'الإخراج والتكوين'],
  ['POST oud', 'Oud Nights poster'],
  ['internationalisation', 'Internationalisation basics'],
])('"%s" finds "%s"', (searchText, title) => {
  expect(isFound(searchText, title)).toBe(true);
});

test('every search word must match', () => {
  expect(isFound('oud logo', 'Oud Nights poster')).toBe(false);
});

test('a missing title adds no tokens', () => {
  expect(getSearchTokens(undefined, 'خط')).toEqual(['خط']);
});

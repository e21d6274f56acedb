import {
  endsWithUnfinishedWord,
  getSearchTokens,
  getSearchWords,
  matchesSearchWords,
} from '../searchTokens.js';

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

test.each([
  ['ال', true],
  ['الت', true],
  ['نظرية الألو', true],
  ['التك', false],
  ['جمال', false],
])('endsWithUnfinishedWord("%s") is %s', (searchText, expectedResult) => {
  expect(endsWithUnfinishedWord(searchText)).toBe(expectedResult);
});

test('a missing title adds no tokens', () => {
  expect(getSearchTokens(undefined, 'خط')).toEqual(['خط']);
});

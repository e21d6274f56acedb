import fc from 'fast-check';

import {
  getTextDirection,
  isBlank,
  normalizeEmail,
  normalizeSearchText,
  normalizeSignInCode,
  truncateText,
} from '../text.js';

describe('getTextDirection', () => {
  test.each([
    '@user1 ما رأيك في الشعار؟',
    'https://example.com هذا عملي',
    '🎨 3 ألوان فقط',
    'Figma أداة ممتازة للتصميم',
  ])('"%s" is right-to-left', (text) => {
    expect(getTextDirection(text, 'ltr')).toBe('rtl');
  });

  test('an English sentence that quotes an Arabic word is left-to-right', () => {
    expect(getTextDirection('The word خط means typeface', 'rtl')).toBe('ltr');
  });

  test.each(['rtl', 'ltr'])('text without words takes the fallback %s', (fallbackDirection) => {
    expect(getTextDirection('123 👍', fallbackDirection)).toBe(fallbackDirection);
  });
});

test.each(['٠٤٨٢١٧', '۰۴۸۲۱۷', '048 217'])('the sign-in code "%s" normalizes to 048217', (text) => {
  expect(normalizeSignInCode(text)).toBe('048217');
});

test('an email address loses its direction marks, spaces and capitals', () => {
  expect(normalizeEmail('\u200FUser@Example.com \u200E')).toBe('user@example.com');
});

test('spaces and invisible marks are blank', () => {
  expect(isBlank(' \u200F\u200B\u00A0\u3164\n')).toBe(true);
});

test('a single emoji is not blank', () => {
  expect(isBlank('❤️')).toBe(false);
});

test.each([
  ['الوان', 'الألوان'],
  ['تصميم', 'تَصْمِيـــم'],
  ['هويه', 'هوية'],
  ['مستوي', 'مستوى'],
  ['احمد', 'أحمد'],
  ['grid', 'GRID'],
])('"%s" and "%s" normalize to the same search text', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

describe.each([
  ['normalizeEmail', normalizeEmail],
  ['normalizeSignInCode', normalizeSignInCode],
  ['normalizeSearchText', normalizeSearchText],
])('%s', (_name, normalizeText) => {
  const arabicUnit = fc.constantFrom(...'اأإآٱلةهىيءؤئـًَّْ ٣۴Aİ\u200F');

  test('is idempotent', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: arabicUnit }), fc.string({ unit: 'grapheme' }));

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('truncateText', () => {
  test('keeps text within maxLength unchanged', () => {
    expect(truncateText('مشق', 3)).toBe('مشق');
  });

  test.each([
    ['a surrogate pair', 'ab😀cd'],
    ['a joined emoji', 'ab👩‍🎨cd'],
    ['a letter and its diacritic', 'abمَcd'],
  ])('does not split %s', (_description, text) => {
    expect(truncateText(text, 4)).toBe('ab…');
  });
});

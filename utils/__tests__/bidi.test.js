import { isolateText, markLineDirection, splitIsolatedText } from '../bidi';

test('a name is wrapped in an isolate', () => {
  expect(isolateText('ليلى')).toBe('\u2068ليلى\u2069');
});

test('a name cannot close its isolate or override the sentence', () => {
  expect(isolateText('a\u2069\u202Eb')).toBe('\u2068ab\u2069');
});

test('a sentence splits at its isolated names', () => {
  const segments = splitIsolatedText(`New critique from ${isolateText('عمر')}`);

  expect(segments.map((segment) => segment.isIsolated)).toEqual([false, true]);
});

test('every line gets the direction mark', () => {
  expect(markLineDirection('Figma أداة\nممتازة', 'rtl')).toBe('\u200FFigma أداة\n\u200Fممتازة');
});

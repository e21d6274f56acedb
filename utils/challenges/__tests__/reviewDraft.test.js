import { getReviewErrors, hasReviewErrors, resolveDraftPins } from '../reviewDraft';

const COMPLETE_REVIEW = { score: 4, review: 'Clear idea.', pins: [{ text: 'Too thin' }] };

test('a pin follows its image when the member reorders their images', () => {
  const pins = resolveDraftPins([{ imageUrl: 'logo' }], [{ url: 'sketches' }, { url: 'logo' }]);

  expect(pins).toMatchObject([{ imageIndex: 1 }]);
});

test('a pin whose image was replaced is left out', () => {
  expect(resolveDraftPins([{ imageUrl: 'logo' }], [{ url: 'newLogo' }])).toEqual([]);
});

test('a review with a score, text and a note on each pin has no errors', () => {
  expect(hasReviewErrors(getReviewErrors(COMPLETE_REVIEW))).toBe(false);
});

test.each([
  ['no score', { score: null }, { score: 'required' }],
  ['blank text', { review: ' \u200F' }, { review: 'required' }],
  ['5,001 characters', { review: 'x'.repeat(5001) }, { review: 'tooLong' }],
  ['a pin without a note', { pins: [{ text: 'Here' }, { text: '' }] }, { pins: [null, 'required'] }],
])('a review with %s has an error on that field', (_description, changes, expectedErrors) => {
  const errors = getReviewErrors({ ...COMPLETE_REVIEW, ...changes });

  expect(errors).toMatchObject(expectedErrors);
  expect(hasReviewErrors(errors)).toBe(true);
});

import { getLocalizedField } from '../localizedText';

test('a field shows in the requested language', () => {
  expect(getLocalizedField({ titleAr: 'اللون', titleEn: 'Colour' }, 'title', 'ar')).toEqual({
    text: 'اللون',
    lang: 'ar',
  });
});

test.each([[undefined], [' '], [7]])(
  'a field with the value %p falls back to the other language',
  (titleAr) => {
    expect(getLocalizedField({ titleAr, titleEn: 'Colour' }, 'title', 'ar')).toEqual({
      text: 'Colour',
      lang: 'en',
    });
  },
);

test('a field missing in both languages is empty', () => {
  expect(getLocalizedField({}, 'title', 'en').text).toBe('');
});

import { prepareLessonHtml } from '../prepareLessonHtml';

test('an Arabic paragraph that starts with a Latin word is marked right-to-left', () => {
  expect(prepareLessonHtml('<p>\n  Figma أداة</p>', 'rtl')).toBe('<p>\u200FFigma أداة</p>');
});

test('a block that holds another block gets no mark, which would add an empty line', () => {
  expect(prepareLessonHtml('<blockquote>\n  <p>Text</p></blockquote>', 'ltr')).toBe(
    '<blockquote>\n  <p>\u200EText</p></blockquote>',
  );
});

test('plain text becomes one paragraph for each block of lines', () => {
  expect(prepareLessonHtml('One\n\nTwo', 'ltr')).toBe('<p>\u200EOne</p><p>\u200ETwo</p>');
});

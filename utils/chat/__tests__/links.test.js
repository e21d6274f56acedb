import { splitLinks } from '../links';

function getUrls(text) {
  return splitLinks(text).flatMap((part) => part.url ?? []);
}

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['هل رأيت https://example.com/عمل؟', 'https://example.com/عمل'],
  ['(www.example.com)', 'https://www.example.com'],
])('the link in %s ends before the punctuation', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

test('an http link opens over https', () => {
  expect(getUrls('http://example.com')).toEqual(['https://example.com']);
});

test('another scheme is plain text', () => {
  expect(getUrls('javascript://alert')).toEqual([]);
});

import { isValidDisplayName, isValidEmail, normalizeDisplayName } from '../accountFields.js';

test.each(['layla@example.com', "o'neil+design@mail.example.co.uk"])('%s is an email address', (email) => {
  expect(isValidEmail(email)).toBe(true);
});

test.each(['', 'layla', 'layla@example', 'a@example.com,b@example.com', `${'a'.repeat(250)}@example.com`])(
  '"%s" is not an email address',
  (email) => {
    expect(isValidEmail(email)).toBe(false);
  },
);

test.each(['مي', '<b>x</b>', '{{count}}', 'x'.repeat(40)])('"%s" is a display name', (displayName) => {
  expect(isValidDisplayName(displayName)).toBe(true);
});

test.each(['', 'م', '\u200F\u200E', 'x'.repeat(41)])('%j is not a display name', (displayName) => {
  expect(isValidDisplayName(displayName)).toBe(false);
});

test('a display name is reduced to one line with single spaces', () => {
  expect(normalizeDisplayName('  ليلى \n  حداد ')).toBe('ليلى حداد');
});

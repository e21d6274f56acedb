import { HOUR_MS } from '../../functions/shared/time';
import { createI18n } from '../../i18n/createI18n';
import { createDateFormatters, formatDuration, formatUnreadCount } from '../format';

const NOON_MS = new Date(2027, 2, 1, 12).getTime();
const arabicFormatters = createDateFormatters('ar', createI18n('ar').t);

test('an Arabic date uses Latin digits and the Gregorian calendar', () => {
  expect(arabicFormatters.formatDate(NOON_MS)).toBe('1 مارس 2027');
});

test('an Arabic time uses Latin digits', () => {
  expect(arabicFormatters.formatTime(NOON_MS + 8 * HOUR_MS)).toBe('8:00 م');
});

test.each([
  [0, 'الآن'],
  [1, 'قبل ساعة'],
  [2, 'قبل ساعتين'],
  [3, 'قبل 3 ساعات'],
  [11, 'قبل 11 ساعة'],
  [25, 'أمس'],
])('an age of %i hours reads "%s"', (hourCount, expectedText) => {
  expect(arabicFormatters.formatAge(NOON_MS - hourCount * HOUR_MS, NOON_MS)).toBe(expectedText);
});

test.each([
  [312, '5:12'],
  [3912, '1:05:12'],
  [NaN, '0:00'],
])('%d seconds read "%s"', (totalSeconds, expectedText) => {
  expect(formatDuration(totalSeconds)).toBe(expectedText);
});

test('an unread count stops at 99+', () => {
  expect([99, 100].map(formatUnreadCount)).toEqual(['99', '99+']);
});

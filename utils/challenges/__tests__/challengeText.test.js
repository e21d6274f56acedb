import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time';
import { formatTimeLeft, formatWaitingTime } from '../challengeText';

const formatKey = (key, { count }) => `${key} ${count}`;

test.each([
  [2.9 * DAY_MS, 'challenges.daysLeft 2'],
  [DAY_MS - 1, 'challenges.hoursLeft 23'],
  [59 * MINUTE_MS, 'challenges.minutesLeft 59'],
  [SECOND_MS, 'challenges.minutesLeft 1'],
])('%i ms left is shown as %s', (remainingMs, expectedText) => {
  expect(formatTimeLeft(formatKey, remainingMs)).toBe(expectedText);
});

test.each([
  [DAY_MS, 'review.waitingDays 1'],
  [5.5 * HOUR_MS, 'review.waitingHours 5'],
  [-MINUTE_MS, 'review.waitingHours 0'],
])('a wait of %i ms is shown as %s', (waitingMs, expectedText) => {
  expect(formatWaitingTime(formatKey, waitingMs)).toBe(expectedText);
});

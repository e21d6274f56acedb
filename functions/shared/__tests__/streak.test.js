import { addPractice, getCurrentStreakWeeks, getPracticeHistory, getWeekIndex } from '../streak.js';
import { WEEK_MS } from '../time.js';

const SUNDAY_MS = Date.parse('2027-01-03T00:00:00Z');

function getWeekStartMs(weekOffset) {
  return SUNDAY_MS + weekOffset * WEEK_MS;
}

function createMemberWithPractice(weekOffsets) {
  return weekOffsets.reduce((member, weekOffset) => addPractice(member, getWeekStartMs(weekOffset)), {});
}

test('a week runs from Sunday to Saturday in UTC', () => {
  const weekIndex = getWeekIndex(SUNDAY_MS);

  expect(getWeekIndex(SUNDAY_MS - 1)).toBe(weekIndex - 1);
  expect(getWeekIndex(Date.parse('2027-01-09T23:59:59Z'))).toBe(weekIndex);
});

test.each([
  ['the first practice starts a streak', [0], 1],
  ['practice in consecutive weeks extends the streak', [0, 1, 2], 3],
  ['practice twice in one week counts once', [0, 0.5], 1],
  ['practice after a missed week starts again', [0, 1, 3], 1],
  ['a streak outgrows the stored history', [0, 1, 2, 3, 4, 5, 6, 7, 8], 9],
])('%s', (_title, weekOffsets, expectedWeekCount) => {
  expect(createMemberWithPractice(weekOffsets).streakWeeks).toBe(expectedWeekCount);
});

test('the stored history keeps seven weeks', () => {
  expect(createMemberWithPractice([0, 1, 2, 3, 4, 5, 6, 7, 8]).practiceWeeks).toHaveLength(7);
});

test('a streak holds until the end of the week after the last practice', () => {
  expect(getCurrentStreakWeeks(createMemberWithPractice([0, 1]), getWeekStartMs(3) - 1)).toBe(2);
});

test('a streak lapses after a whole week without practice', () => {
  expect(getCurrentStreakWeeks(createMemberWithPractice([0, 1]), getWeekStartMs(3))).toBe(0);
});

test('a member who never practised has no streak', () => {
  expect(getCurrentStreakWeeks({}, SUNDAY_MS)).toBe(0);
});

test('the history ends with the current week', () => {
  const history = getPracticeHistory(createMemberWithPractice([0, 2, 5]), getWeekStartMs(6));

  expect(history).toEqual([true, false, true, false, false, true, false]);
});

import { getBadgeProgress, parseBadgeRule } from '../badgeRules.js';
import { getWeekIndex } from '../streak.js';

const NOW_MS = Date.parse('2027-01-12T12:00:00Z');

test.each(['lessons >= 10', 'lessons>=10', '  lessons  >=  10 '])('"%s" is a valid rule', (rule) => {
  expect(parseBadgeRule(rule)).toEqual({ metricName: 'lessons', threshold: 10 });
});

test.each([
  'lesons >= 10',
  'lessons > 10',
  'lessons >= ten',
  'lessons >= 0',
  'constructor >= 1',
  '',
  10,
  undefined,
])('%p is not a rule', (rule) => {
  expect(parseBadgeRule(rule)).toBeNull();
});

test.each([
  ['posts >= 5', 3],
  ['challenges >= 5', 0],
  ['level >= 5', 3],
  ['streakWeeks >= 5', 2],
])('the progress towards "%s" is %d', (rule, expectedValue) => {
  const user = { xp: 400, counters: { posts: 3 }, streakWeeks: 2, practiceWeeks: [getWeekIndex(NOW_MS)] };

  expect(getBadgeProgress({ rule }, user, NOW_MS)).toEqual({ value: expectedValue, threshold: 5 });
});

test('a lapsed streak is no progress towards a streak badge', () => {
  const user = { streakWeeks: 3, practiceWeeks: [getWeekIndex(NOW_MS) - 2] };

  expect(getBadgeProgress({ rule: 'streakWeeks >= 4' }, user, NOW_MS).value).toBe(0);
});

import { getLevel } from './level.js';
import { getCurrentStreakWeeks } from './streak.js';

/** The server evaluates, and the app lists, at most this many `badges` documents. */
export const BADGE_MAX_COUNT = 100;

/** The field of `users.counters` that each kind of activity raises. */
export const COUNTER_BY_ACTIVITY_KIND = {
  post: 'posts',
  critique: 'critiques',
  helpfulCritique: 'helpfulCritiques',
  lesson: 'lessons',
  courseItem: 'courseItems',
  challenge: 'challenges',
  topReview: 'topReviews',
};

const METRIC_NAMES = [...Object.values(COUNTER_BY_ACTIVITY_KIND), 'streakWeeks', 'level'];
const RULE_PATTERN = /^\s*(\w+)\s*>=\s*([1-9]\d*)\s*$/;

/** Parses `<metric> >= <threshold>`. Staff type rules in the console, so any other value gives null. */
export function parseBadgeRule(rule) {
  const match = typeof rule === 'string' ? rule.match(RULE_PATTERN) : null;
  if (!match || !METRIC_NAMES.includes(match[1])) return null;
  return { metricName: match[1], threshold: Number(match[2]) };
}

function getMetricValue(user, metricName, nowMs) {
  if (metricName === 'level') return getLevel(user.xp);
  if (metricName === 'streakWeeks') return getCurrentStreakWeeks(user, nowMs);
  return user.counters?.[metricName] ?? 0;
}

/** Returns `{ value, threshold }` for `user` against the badge's rule, or null when the rule is mistyped. */
export function getBadgeProgress(badge, user, nowMs) {
  const rule = parseBadgeRule(badge.rule);
  return rule && { value: getMetricValue(user, rule.metricName, nowMs), threshold: rule.threshold };
}

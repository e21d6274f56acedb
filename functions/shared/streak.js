import { DAY_MS, WEEK_MS } from './time.js';

/** How many weeks the profile draws, and so how many `practiceWeeks` keeps. */
const HISTORY_WEEK_COUNT = 7;
/** The Unix epoch is a Thursday, and a practice week starts on Sunday at 00:00 UTC. */
const FIRST_WEEK_START_MS = 3 * DAY_MS;

export function getWeekIndex(timeMs) {
  return Math.floor((timeMs - FIRST_WEEK_START_MS) / WEEK_MS);
}

/**
 * Returns the streak of a user or a profile at `nowMs`. The stored `streakWeeks` only changes with
 * practice, so it counts while the last practice was this week or the week before, and is 0 afterwards.
 */
export function getCurrentStreakWeeks({ streakWeeks = 0, practiceWeeks = [] }, nowMs) {
  return practiceWeeks.at(-1) >= getWeekIndex(nowMs) - 1 ? streakWeeks : 0;
}

/** Returns the member's streak fields after practising at `nowMs`. */
export function addPractice(member, nowMs) {
  const { streakWeeks = 0, practiceWeeks = [] } = member;
  const weekIndex = getWeekIndex(nowMs);
  if (practiceWeeks.at(-1) >= weekIndex) return { streakWeeks, practiceWeeks };

  return {
    streakWeeks: getCurrentStreakWeeks(member, nowMs) + 1,
    practiceWeeks: [...practiceWeeks, weekIndex].slice(-HISTORY_WEEK_COUNT),
  };
}

/** Returns whether the member practised in each recent week, oldest first and ending with this week. */
export function getPracticeHistory({ practiceWeeks = [] }, nowMs) {
  const firstWeekIndex = getWeekIndex(nowMs) - HISTORY_WEEK_COUNT + 1;
  return Array.from({ length: HISTORY_WEEK_COUNT }, (_, offset) =>
    practiceWeeks.includes(firstWeekIndex + offset),
  );
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/**
 * A read mark is `{ alertId, untilMs }`, and covers every alert when `alertId` is null. An alert that is
 * raised again gets a later `createdAt`, so an earlier mark does not cover it.
 */
export function isCoveredByReadMark(alert, { alertId, untilMs }) {
  return alert.createdAt <= untilMs && (alertId === null || alertId === alert.id);
}

/** Returns how many of `unreadTotal` lie beyond the newest `alerts`, once `unsentReadMarks` are delivered. */
export function countOlderUnreadAlerts({ alerts, hasOlder, unreadTotal = 0, unsentReadMarks }) {
  if (!hasOlder) return 0;

  const olderMarks = unsentReadMarks.filter((mark) => !alerts.some((alert) => alert.id === mark.alertId));
  if (olderMarks.some((mark) => mark.alertId === null)) return 0;
  return Math.max(unreadTotal - alerts.length - olderMarks.length, 0);
}

function getAgeGroup(createdAt, nowMs) {
  const ageInDays = differenceInCalendarDays(nowMs, createdAt);
  if (ageInDays <= 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  return ageInDays < 7 ? 'thisWeek' : 'earlier';
}

/** Returns `alerts` (newest first) with a `{ id, type: 'heading', ageGroup }` before each age group. */
export function insertAgeHeadings(alerts, nowMs) {
  return alerts.flatMap((alert, index) => {
    const ageGroup = getAgeGroup(alert.createdAt, nowMs);
    const startsGroup = index === 0 || getAgeGroup(alerts[index - 1].createdAt, nowMs) !== ageGroup;
    return startsGroup ? [{ id: `heading:${ageGroup}`, type: 'heading', ageGroup }, alert] : [alert];
  });
}

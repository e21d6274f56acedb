import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../functions/shared/time';

const DATE_LOCALES = { ar, en: enGB };
const UNREAD_MAX_COUNT = 99;

/** Returns "5:12", or "1:05:12" from one hour. */
export function formatDuration(totalSeconds) {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds || 0));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatUnreadCount(count) {
  return count > UNREAD_MAX_COUNT ? `${UNREAD_MAX_COUNT}+` : String(count);
}

/**
 * Returns formatters that take milliseconds. They use Latin digits, the Gregorian calendar and the phone's
 * time zone, whatever the phone's region; Intl would follow the region.
 */
export function createDateFormatters(locale, t) {
  function formatPattern(timeMs, pattern) {
    return format(timeMs, pattern, { locale: DATE_LOCALES[locale] });
  }

  function formatDate(timeMs) {
    return formatPattern(timeMs, 'd MMMM yyyy');
  }

  function formatTime(timeMs) {
    return formatPattern(timeMs, 'h:mm aaa');
  }

  /** Returns "Today", "Yesterday", "Tomorrow", a weekday within six days, or else the date. */
  function formatDay(timeMs, nowMs = Date.now()) {
    const dayOffset = differenceInCalendarDays(timeMs, nowMs);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === -1) return t('time.yesterday');
    if (dayOffset === 1) return t('time.tomorrow');
    if (Math.abs(dayOffset) < 7) return formatPattern(timeMs, 'EEEE');
    return isSameYear(timeMs, nowMs) ? formatPattern(timeMs, 'd MMMM') : formatDate(timeMs);
  }

  /** Returns "2 h ago" within a day of a past time, and its day after that. */
  function formatAge(timeMs, nowMs = Date.now()) {
    const ageMs = nowMs - timeMs;
    if (ageMs < MINUTE_MS) return t('time.now');
    if (ageMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    return formatDay(timeMs, nowMs);
  }

  return { formatPattern, formatDate, formatTime, formatDay, formatAge };
}

import { MINUTE_MS, toMillis } from './time.js';

const DEFAULT_DURATION_MIN = 60;

export const REMINDER_LEAD_MS = 60 * MINUTE_MS;

export function getRsvpId(sessionId, userId) {
  return `${sessionId}_${userId}`;
}

export function getSessionEndMs(session) {
  const durationMin = Number.isFinite(session.durationMin) ? session.durationMin : DEFAULT_DURATION_MIN;
  return toMillis(session.startsAt) + durationMin * MINUTE_MS;
}

/** Returns 'upcoming', 'live' or 'ended'. */
export function getSessionPhase(session, nowMs) {
  if (nowMs < toMillis(session.startsAt)) return 'upcoming';
  return nowMs < getSessionEndMs(session) ? 'live' : 'ended';
}

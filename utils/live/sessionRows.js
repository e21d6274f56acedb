import { getSessionPhase } from '../../functions/shared/liveSessions';

function createHeadingRow(section) {
  return { id: `heading:${section}`, type: 'heading', section };
}

/**
 * Returns the rows of the Live tab: what is live now, what is coming up, and past sessions. A session's
 * row is `{ id, type, session }`, where `type` is its phase at `nowMs`.
 */
export function buildSessionRows(sessions, nowMs) {
  if (sessions.length === 0) return [];

  const rows = [...sessions]
    .sort((first, second) => first.startsAt - second.startsAt)
    .map((session) => ({ id: session.id, type: getSessionPhase(session, nowMs), session }));
  const getRows = (phase) => rows.filter((row) => row.type === phase);
  const upcomingRows = getRows('upcoming');
  const endedRows = getRows('ended').reverse();

  return [
    ...getRows('live'),
    createHeadingRow('upcoming'),
    ...(upcomingRows.length > 0 ? upcomingRows : [{ id: 'noUpcoming', type: 'noUpcoming' }]),
    ...(endedRows.length > 0 ? [createHeadingRow('recordings'), ...endedRows] : []),
  ];
}

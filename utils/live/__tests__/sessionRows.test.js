import { HOUR_MS } from '../../../functions/shared/time';
import { buildSessionRows } from '../sessionRows';

const NOW_MS = Date.parse('2027-01-14T17:00Z');

function buildSession(id, startOffsetMs) {
  return { id, startsAt: NOW_MS + startOffsetMs, durationMin: 60 };
}

function getRowIds(sessions) {
  return buildSessionRows(sessions, NOW_MS).map((row) => row.id);
}

test('the order is live sessions, upcoming ones soonest first, then past ones latest first', () => {
  const sessions = [
    buildSession('lastMonth', -700 * HOUR_MS),
    buildSession('nextWeek', 168 * HOUR_MS),
    buildSession('yesterday', -24 * HOUR_MS),
    buildSession('tonight', 3 * HOUR_MS),
    buildSession('now', -HOUR_MS / 2),
  ];

  expect(getRowIds(sessions)).toEqual([
    'now',
    ...['heading:upcoming', 'tonight', 'nextWeek'],
    ...['heading:recordings', 'yesterday', 'lastMonth'],
  ]);
});

test.each([
  [1, 'upcoming'],
  [0, 'live'],
  [1 - HOUR_MS, 'live'],
  [-HOUR_MS, 'ended'],
])('a session of one hour that starts in %i ms is %s', (startOffsetMs, phase) => {
  const rows = buildSessionRows([buildSession('palette', startOffsetMs)], NOW_MS);

  expect(rows.find((row) => row.id === 'palette').type).toBe(phase);
});

test('with only past sessions, the upcoming section says that nothing is scheduled', () => {
  expect(getRowIds([buildSession('yesterday', -24 * HOUR_MS)])).toContain('noUpcoming');
});

test('without sessions there are no rows, so the empty state shows', () => {
  expect(getRowIds([])).toEqual([]);
});

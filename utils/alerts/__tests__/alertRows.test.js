import { countOlderUnreadAlerts, insertAgeHeadings, isCoveredByReadMark } from '../alertRows';

function getJanuaryTime(day, hour) {
  return new Date(2027, 0, day, hour).getTime();
}

test('alerts are grouped by calendar day, with one heading for each group', () => {
  const alerts = [
    { id: 'morning', createdAt: getJanuaryTime(20, 8) },
    { id: 'night', createdAt: getJanuaryTime(20, 0) },
    { id: 'evening', createdAt: getJanuaryTime(19, 23) },
    { id: 'sixDays', createdAt: getJanuaryTime(14, 12) },
    { id: 'sevenDays', createdAt: getJanuaryTime(13, 12) },
  ];

  const rows = insertAgeHeadings(alerts, getJanuaryTime(20, 9));

  expect(rows.map((row) => row.ageGroup ?? row.id)).toEqual([
    ...['today', 'morning', 'night'],
    ...['yesterday', 'evening'],
    ...['thisWeek', 'sixDays'],
    ...['earlier', 'sevenDays'],
  ]);
});

test.each([
  ['a mark for all alerts covers an older alert', { alertId: null, untilMs: 200 }, true],
  ['a mark for all alerts skips a newer alert', { alertId: null, untilMs: 99 }, false],
  ['a mark for one alert covers it', { alertId: 'like', untilMs: 100 }, true],
  ['a mark for one alert skips the others', { alertId: 'reply', untilMs: 100 }, false],
])('%s', (_title, readMark, isCovered) => {
  expect(isCoveredByReadMark({ id: 'like', createdAt: 100 }, readMark)).toBe(isCovered);
});

test.each([
  ['the total less the newest alerts', [], 8],
  ['unchanged by an unsent mark on one of the newest alerts', [{ alertId: 'first' }], 8],
  ['one less after an unsent mark on an older alert', [{ alertId: 'older' }], 7],
  ['zero after an unsent mark on all alerts', [{ alertId: null }], 0],
])('the count of older unread alerts is %s', (_description, unsentReadMarks, expectedCount) => {
  const alerts = [{ id: 'first' }, { id: 'second' }];

  expect(countOlderUnreadAlerts({ alerts, hasOlder: true, unreadTotal: 10, unsentReadMarks })).toBe(
    expectedCount,
  );
});

import { abridgeReportGroup, groupReports } from '../groupReports';

function buildReport(id, { text = 'Spam', ...fields } = {}) {
  return {
    id,
    targetPath: 'posts/a',
    reason: 'spam',
    preview: { title: '', text },
    mediaUrls: [],
    ...fields,
  };
}

function getReportIds(groups) {
  return groups.map((group) => group.reports.map((report) => report.id));
}

test('reports on one target form a group at the position of the first', () => {
  const groups = groupReports([buildReport(1), buildReport(2, { targetPath: 'posts/b' }), buildReport(3)]);

  expect(getReportIds(groups)).toEqual([[1, 3], [2]]);
});

test('two decisions on one target are two groups', () => {
  const groups = groupReports([buildReport(1, { handledAt: 20 }), buildReport(2, { handledAt: 10 })]);

  expect(getReportIds(groups)).toEqual([[1], [2]]);
});

test('a group lists each reason once', () => {
  const [group] = groupReports([buildReport(1), buildReport(2, { reason: 'abuse' }), buildReport(3)]);

  expect(group.reasons).toEqual(['spam', 'abuse']);
});

test('a group shows each version of content that was edited between reports', () => {
  const [group] = groupReports([buildReport(1), buildReport(2), buildReport(3, { text: 'Edited' })]);

  expect(group.previews.map((preview) => preview.text)).toEqual(['Spam', 'Edited']);
});

test.each([
  ['two short reports', [buildReport(1), buildReport(2)], false],
  ['three reports', [buildReport(1), buildReport(2), buildReport(3)], true],
  ['a long text', [buildReport(1, { text: 'x'.repeat(281) })], true],
])('isAbridged says whether a card with %s has more to show', (_description, reports, expected) => {
  expect(abridgeReportGroup(groupReports(reports)[0]).isAbridged).toBe(expected);
});

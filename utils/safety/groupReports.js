import { truncateText } from '../../functions/shared/text';

const ABRIDGED_REPORT_COUNT = 2;
const ABRIDGED_TEXT_LENGTH = 280;

function getDistinctPreviews(reports) {
  const previewsByContent = new Map(
    reports.map(({ preview, mediaUrls }) => [
      JSON.stringify([preview.title, preview.text, mediaUrls]),
      preview,
    ]),
  );
  return [...previewsByContent.values()];
}

/**
 * Groups the reports on one target that are open, or that one decision settled, at the position of the
 * first. A group has more than one entry in `previews` when the content was edited between its reports.
 */
export function groupReports(reports) {
  const reportsByGroupId = new Map();
  for (const report of reports) {
    const groupId = `${report.targetPath}:${report.handledAt ?? 'open'}`;
    reportsByGroupId.set(groupId, [...(reportsByGroupId.get(groupId) ?? []), report]);
  }

  return [...reportsByGroupId].map(([id, groupedReports]) => ({
    id,
    reports: groupedReports,
    reasons: [...new Set(groupedReports.map((report) => report.reason))],
    previews: getDistinctPreviews(groupedReports),
  }));
}

/** Returns the part of `group` that a card shows at first. `isAbridged` is true when there is more. */
export function abridgeReportGroup({ reports, previews }) {
  const isTooLong = ({ text }) => text.length > ABRIDGED_TEXT_LENGTH;
  return {
    reports: reports.slice(0, ABRIDGED_REPORT_COUNT),
    previews: previews.map((preview) => ({
      ...preview,
      text: truncateText(preview.text, ABRIDGED_TEXT_LENGTH),
    })),
    isAbridged: reports.length > ABRIDGED_REPORT_COUNT || previews.some(isTooLong),
  };
}

import { getFirestore } from 'firebase-admin/firestore';

import { definePagedJob } from '../core/definePagedJob.js';
import { getReference, readDocument, runTransaction, toDocument } from '../core/documents.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { truncateText } from '../shared/text.js';
import { EMPTY_PREVIEW, getPreviewFileUrls, REPORT_TARGETS } from './reportTargets.js';

export const SETTLEMENT_PAGE_SIZE = 100;
const EXCERPT_MAX_LENGTH = 200;

// A settlement is one decision on one target: { targetType, targetPath, action, handledBy, handledAt }.

/** Returns the target, and the next page of the open reports that were filed before the decision. */
export async function readSettlementPage(transaction, { targetPath, handledAt }) {
  const target = await readDocument(getReference(targetPath), transaction);
  const { docs } = await transaction.get(
    getFirestore()
      .collection('reports')
      .where('targetPath', '==', targetPath)
      .where('state', '==', 'open')
      .where('createdAt', '<=', handledAt)
      .orderBy('createdAt')
      .limit(SETTLEMENT_PAGE_SIZE),
  );
  return { target, reports: docs.map(toDocument) };
}

/** Returns the files that only `reports` still hold: the target has lost them since it was reported. */
function getOrphanedFileUrls({ targetType, target, reports }) {
  const targetUrls = target ? getPreviewFileUrls(REPORT_TARGETS[targetType].buildPreview(target)) : [];
  const capturedUrls = new Set(reports.flatMap((report) => report.mediaUrls));
  return [...capturedUrls].filter((url) => !targetUrls.includes(url));
}

/** Closes a page of reports. Each drops its copy of the content, except for an excerpt. */
export function settleReports(transaction, { settlement, target, reports }) {
  const { targetType, action, handledBy, handledAt } = settlement;

  reports.forEach(({ id, preview }) =>
    transaction.update(getReference('reports', id), {
      state: action === 'dismiss' ? 'dismissed' : 'actioned',
      action,
      handledBy,
      handledAt,
      preview: {
        ...EMPTY_PREVIEW,
        title: preview.title,
        text: truncateText(preview.text, EXCERPT_MAX_LENGTH),
      },
      mediaUrls: [],
    }),
  );
  releaseMedia(transaction, getOrphanedFileUrls({ targetType, target, reports }));
}

/** Settles the reports on one target that did not fit in the moderator's own transaction. */
export const reportSettlementJob = definePagedJob({
  collection: 'reportSettlementJobs',
  processPage: ({ state: settlement }) =>
    runTransaction(async (transaction) => {
      const page = await readSettlementPage(transaction, settlement);
      settleReports(transaction, { settlement, ...page });
      return page.reports.length < SETTLEMENT_PAGE_SIZE ? null : settlement;
    }),
});

import { FieldValue } from 'firebase-admin/firestore';

import { getPreviewFileUrls, REPORT_TARGETS } from './reportTargets.js';

/**
 * Returns the fields of a new open report on `target`, the document at `targetPath`. The report copies
 * the content, and the files in `mediaUrls` are kept while it is open, so deleting hides no evidence.
 * An automatic report has `matchedTerms` and no `reporterId`.
 */
export function buildReport({
  targetType,
  targetPath,
  target,
  reason,
  reporterId = null,
  note = null,
  matchedTerms = [],
}) {
  const { buildPreview, getAuthorId } = REPORT_TARGETS[targetType];
  const preview = buildPreview(target);
  return {
    reporterId,
    targetType,
    targetId: target.id,
    targetPath,
    authorId: getAuthorId(target),
    reason,
    note,
    matchedTerms,
    preview,
    mediaUrls: getPreviewFileUrls(preview),
    state: 'open',
    createdAt: FieldValue.serverTimestamp(),
  };
}

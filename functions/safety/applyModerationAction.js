import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { setAlert } from '../alerts/setAlert.js';
import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { MODERATION_ACTIONS } from '../shared/safety.js';
import { REPORT_TARGETS } from './reportTargets.js';
import {
  readSettlementPage,
  reportSettlementJob,
  SETTLEMENT_PAGE_SIZE,
  settleReports,
} from './settleReports.js';

async function requireOpenReport(transaction, reportId) {
  const report = await requireDocument(getReference('reports', reportId), transaction);
  if (report.state !== 'open') {
    throw createRefusal('reportSettled', `reports/${reportId} must be open, is ${report.state}`);
  }
  return report;
}

/** Roles change only in the console, so one moderator cannot lock the others out. */
function suspendAuthor(transaction, { author, reason }) {
  if (author?.role === 'moderator') {
    throw createRefusal('moderatorProtected', `users/${author.id} has the role moderator`);
  }
  if (author?.status !== 'active') return;
  transaction.update(getReference('users', author.id), { status: 'suspended', suspensionReason: reason });
}

function removeTarget(transaction, { report, target }) {
  const { targetType, targetPath, authorId } = report;
  const { hasContent, removeContent } = REPORT_TARGETS[targetType];
  if (!target || !hasContent(target)) return;

  removeContent(transaction, { reference: getReference(targetPath), target });
  setAlert(transaction, {
    id: `removed_${report.id}`,
    userId: authorId,
    type: 'moderation',
    variant: 'removed',
    refId: report.id,
    targetType,
  });
}

/** Applies `action` to the target of an open report, and settles every open report on that target. */
export const applyModerationAction = defineCallable({
  access: 'moderator',
  schema: z.object({ reportId: idSchema, action: z.enum(Object.keys(MODERATION_ACTIONS)) }),
  handler({ input: { reportId, action }, caller }) {
    const { removesContent, suspendsAuthor } = MODERATION_ACTIONS[action];

    return runTransaction(async (transaction) => {
      const report = await requireOpenReport(transaction, reportId);
      const { targetType, targetPath, authorId, reason } = report;
      const settlement = { targetType, targetPath, action, handledBy: caller.id, handledAt: Timestamp.now() };
      const { target, reports } = await readSettlementPage(transaction, settlement);
      const author = authorId && (await readDocument(getReference('users', authorId), transaction));

      if (suspendsAuthor) suspendAuthor(transaction, { author, reason });
      if (removesContent) removeTarget(transaction, { report, target });
      settleReports(transaction, { settlement, target, reports });
      if (reports.length === SETTLEMENT_PAGE_SIZE) reportSettlementJob.startJob(settlement, transaction);
    });
  },
});

import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '../core/defineCallable.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { createOptionalTextSchema, idSchema } from '../core/schemas.js';
import { REPORT_NOTE_MAX_LENGTH } from '../shared/limits.js';
import { getHiddenTargetId, REPORT_REASONS } from '../shared/safety.js';
import { HOUR_MS } from '../shared/time.js';
import { buildReport } from './buildReport.js';
import { REPORT_TARGETS } from './reportTargets.js';

const reportSchema = z.object({
  // Shorter than the hash that names an automatic report, so that no member can take that id first.
  reportId: idSchema.max(40),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: createOptionalTextSchema(REPORT_NOTE_MAX_LENGTH).nullish(),
});

async function requireReportableTarget(transaction, { input, caller, targetPath }) {
  const { assertReadable, hasContent, getAuthorId } = REPORT_TARGETS[input.targetType];
  await assertReadable({ input, caller, transaction });

  const target = await requireDocument(getReference(targetPath), transaction);
  if (!hasContent(target)) throw createRefusal('notFound', `${targetPath} has status ${target.status}`);
  if (getAuthorId(target) === caller.id) {
    throw createRefusal('forbidden', `${targetPath} belongs to the caller, users/${caller.id}`);
  }
  return target;
}

async function hasOpenReport(transaction, { reporterId, targetPath }) {
  const openReports = await transaction.get(
    getFirestore()
      .collection('reports')
      .where('targetPath', '==', targetPath)
      .where('reporterId', '==', reporterId)
      .where('state', '==', 'open')
      .limit(1),
  );
  return !openReports.empty;
}

/** Files a report and hides its target from the caller. A second report while one is open only hides. */
export const createReport = defineCallable({
  access: 'member',
  schema: z.discriminatedUnion('targetType', [
    reportSchema.extend({ targetType: z.enum(['post', 'user']) }),
    reportSchema.extend({ targetType: z.literal('comment'), postId: idSchema }),
    reportSchema.extend({ targetType: z.literal('message'), conversationId: idSchema }),
  ]),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
  handler({ input, caller }) {
    const { reportId, targetType, targetId, reason, note } = input;
    const reference = getReference('reports', reportId);
    const hiddenTargetReference = getReference('users', caller.id, 'hiddenTargets', getHiddenTargetId(input));
    const targetPath = REPORT_TARGETS[targetType].getPath(input);
    const reporterId = caller.id;

    return runTransaction(async (transaction) => {
      const isRetry = Boolean(await readDocument(reference, transaction));
      if (isRetry) return;

      const target = await requireReportableTarget(transaction, { input, caller, targetPath });
      if (!(await hasOpenReport(transaction, { reporterId, targetPath }))) {
        const report = buildReport({
          targetType,
          targetPath,
          target,
          reason,
          reporterId,
          note: note || null,
        });
        transaction.create(reference, report);
      }
      transaction.set(hiddenTargetReference, {
        targetType,
        targetId,
        createdAt: FieldValue.serverTimestamp(),
      });
    });
  },
});

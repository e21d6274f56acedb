import { hashText } from '../accounts/hashText.js';
import { defineWriteTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { buildReport } from './buildReport.js';
import { findListedTerms } from './findListedTerms.js';
import { REPORT_TARGETS } from './reportTargets.js';
import { readListedTerms } from './termList.js';

function getScreenedText(targetType, target) {
  const { hasContent, buildPreview } = REPORT_TARGETS[targetType];
  if (!target || !hasContent(target)) return '';

  const { title, text } = buildPreview(target);
  return [title, text].join('\n');
}

/** The id derives from the text, so a repeated event files one report and a dismissed text stays dismissed. */
function fileAutomaticReport({ targetType, targetPath, terms }) {
  return runTransaction(async (transaction) => {
    const target = await readDocument(getReference(targetPath), transaction);
    const text = getScreenedText(targetType, target);
    const matchedTerms = findListedTerms(text, terms);
    const reference = getReference('reports', hashText(`${targetPath}\n${text}`));
    if (matchedTerms.length === 0 || (await readDocument(reference, transaction))) return;

    const report = buildReport({ targetType, targetPath, target, reason: 'objectionable', matchedTerms });
    transaction.create(reference, report);
  });
}

/** Files a report on new or edited text that holds a listed term. The content stays visible. */
function defineScreeningTrigger({ targetType, document }) {
  return defineWriteTrigger({
    document,
    async handler({ params, before, after }) {
      const text = getScreenedText(targetType, after);
      if (!text || text === getScreenedText(targetType, before)) return;

      const terms = await readListedTerms();
      if (findListedTerms(text, terms).length === 0) return;

      await fileAutomaticReport({
        targetType,
        targetPath: REPORT_TARGETS[targetType].getPath(params),
        terms,
      });
    },
  });
}

export const screenPost = defineScreeningTrigger({ targetType: 'post', document: 'posts/{targetId}' });
export const screenComment = defineScreeningTrigger({
  targetType: 'comment',
  document: 'posts/{postId}/comments/{targetId}',
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import { getHiddenTargetId } from '../../functions/shared/safety';
import { buildBlockItem, buildReportItem } from '../../services/safety/outboxItems';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';
import { useOverlays } from '../useOverlays';

const EMPTY_DRAFT = { reason: null, note: '', blocksAuthor: false };

/** The draft outlives the sheet, so a stray tap outside it loses no text. */
export function useReportForm({ target, authorId, onDone }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showToast } = useOverlays();
  const { draft, getDraft, updateDraft, clearDraft } = useDraft(
    `report:${getHiddenTargetId(target)}`,
    EMPTY_DRAFT,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { runAction: submitReport, isRunning } = useAction(async () => {
    const { reason, note, blocksAuthor } = getDraft();
    setHasSubmitted(true);
    if (!reason || note.length > REPORT_NOTE_MAX_LENGTH) return;

    await outbox.enqueueItem(buildReportItem({ ...target, reason, note }));
    if (blocksAuthor && authorId) await outbox.enqueueItem(buildBlockItem(authorId, true));
    onDone();
    clearDraft();
    showToast(t('safety.report.done'));
  });

  return {
    draft,
    updateDraft,
    submitReport,
    isSubmitting: isRunning,
    reasonError: hasSubmitted && !draft.reason ? t('safety.report.reasonRequired') : null,
    noteError: draft.note.length > REPORT_NOTE_MAX_LENGTH ? t('safety.report.noteTooLong') : null,
  };
}

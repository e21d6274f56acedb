import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import { getHiddenTargetId } from '../../functions/shared/safety';
import { buildBlockItem, buildReportItem } from '../../services/safety/outboxItems';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';
import { useOverlays } from '../useOverlays';

const EMPTY_DRAFT = { note: '' };

/** The note is a draft that outlives the sheet, so a stray tap outside it loses no text. */
export function useReportForm({ target, authorId, onDone }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showToast } = useOverlays();
  const { draft, updateDraft, clearDraft } = useDraft(`report:${getHiddenTargetId(target)}`, EMPTY_DRAFT);
  const [reason, setReason] = useState(null);
  const [blocksAuthor, setBlocksAuthor] = useState(false);
  const { note } = draft;
  const isNoteTooLong = note.length > REPORT_NOTE_MAX_LENGTH;

  const { runAction: submitReport, isRunning: isSubmitting } = useAction(async () => {
    if (isNoteTooLong) return;

    await outbox.enqueueItem(buildReportItem({ ...target, reason, note }));
    if (blocksAuthor) await outbox.enqueueItem(buildBlockItem(authorId, true));
    onDone();
    clearDraft();
    showToast(t('safety.report.done'));
  });

  return {
    reason,
    setReason,
    note,
    setNote: (text) => updateDraft({ note: text }),
    noteError: isNoteTooLong ? t('safety.report.noteTooLong') : null,
    blocksAuthor,
    setBlocksAuthor,
    submitReport,
    isSubmitting,
  };
}

import { useCallback, useRef, useState } from 'react';

import { useAccount } from '../context/AccountContext';

/**
 * State that survives a restart. `draftKey` must not change while mounted. Keep picked files under
 * `attachments`, where sign-out finds them. `saveStatus` is `empty`, `saved` or `failed`.
 */
export function useDraft(draftKey, initialDraft) {
  const { draftArea } = useAccount();
  const [emptyDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(() => ({ ...emptyDraft, ...draftArea.readValue(draftKey) }));
  const [saveStatus, setSaveStatus] = useState(draftArea.readValue(draftKey) ? 'saved' : 'empty');
  // Handlers read the newest draft from here, so that a second tap before the next render sees the first.
  const latestRef = useRef({ draft, saveStatus });

  const applySaveStatus = useCallback((nextStatus) => {
    if (latestRef.current.saveStatus === nextStatus) return;
    latestRef.current.saveStatus = nextStatus;
    setSaveStatus(nextStatus);
  }, []);

  /** Merges `changes`, or the result of `changes(draft)`, into the draft and stores it. */
  const updateDraft = useCallback(
    async (changes) => {
      const previousDraft = latestRef.current.draft;
      const nextDraft = {
        ...previousDraft,
        ...(typeof changes === 'function' ? changes(previousDraft) : changes),
      };
      latestRef.current.draft = nextDraft;
      setDraft(nextDraft);

      const isStored = await draftArea.writeValue(draftKey, nextDraft);
      if (latestRef.current.draft === nextDraft) applySaveStatus(isStored ? 'saved' : 'failed');
    },
    [draftArea, draftKey, applySaveStatus],
  );

  /** Returns to `initialDraft`. Attachment files stay, since the outbox may have taken them over. */
  const clearDraft = useCallback(() => {
    latestRef.current.draft = emptyDraft;
    setDraft(emptyDraft);
    applySaveStatus('empty');
    return draftArea.removeValues([draftKey]);
  }, [draftArea, draftKey, emptyDraft, applySaveStatus]);

  const getDraft = useCallback(() => latestRef.current.draft, []);

  return { draft, saveStatus, getDraft, updateDraft, clearDraft };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { getSubmissionKey } from './useSubmission';

/** The form that changes the draft is another screen, so the value is read again on each focus. */
export function useHasSubmissionDraft(challengeId) {
  const { draftArea } = useAccount();
  const readHasDraft = useCallback(
    () => draftArea.readValue(getSubmissionKey(challengeId)) !== null,
    [draftArea, challengeId],
  );
  const [hasDraft, setHasDraft] = useState(readHasDraft);
  useFocusEffect(useCallback(() => setHasDraft(readHasDraft()), [readHasDraft]));

  return hasDraft;
}

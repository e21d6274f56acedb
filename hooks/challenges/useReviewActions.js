import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import {
  claimSubmission,
  completeSubmissionReview,
  releaseSubmission,
} from '../../services/challenges/submissions';
import { playSuccessHaptic } from '../../services/device/haptics';
import { useAction } from '../useAction';
import { useOverlays } from '../useOverlays';

/**
 * Returns the useAction results of the review's three buttons. `form` is the result of useReviewForm, and
 * `onInvalid` runs when the mentor tries to send it with errors.
 */
export function useReviewActions({ submissionId, form, onInvalid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { functions } = useServices().firebase;
  const { confirmAction, showToast } = useOverlays();

  // The mentor can leave while a request runs, and going back then would close another screen.
  function returnToQueue() {
    if (navigation.isFocused()) navigation.goBack();
  }

  const claimAction = useAction(() => claimSubmission(functions, submissionId));

  const releaseAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('review.releaseTitle'),
      message: t('review.releaseMessage'),
      confirmLabel: t('review.releaseConfirm'),
    });
    if (!isConfirmed) return;

    await releaseSubmission(functions, submissionId);
    returnToQueue();
  });

  const sendAction = useAction(async () => {
    const review = form.validateReview();
    if (!review) {
      showToast(t('review.incomplete'), { tone: 'danger' });
      onInvalid();
      return;
    }
    await completeSubmissionReview(functions, { submissionId, ...review });
    await form.clearDraft();
    playSuccessHaptic();
    showToast(t('review.sent'));
    returnToQueue();
  });

  return { claimAction, releaseAction, sendAction };
}

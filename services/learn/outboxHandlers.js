import { meetsCompletionRatio } from '../../functions/shared/watchedRanges';
import { applyProgressChange, canComplete } from '../../utils/learn/progress';
import { callFunction } from '../firebase/callFunction';
import { getProgressQueryKey, writeProgress } from './progress';

function updateCachedProgress(queryClient, itemId, updater) {
  const queryKey = getProgressQueryKey(itemId);
  // A read that started before the write would restore the older progress.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, updater);
}

const saveProgress = {
  keepsLastOnly: true,
  isBackground: true,
  async sendItem({ payload, firebase, uid }) {
    const { itemId, itemType, length, isPro } = payload;
    const progress = await writeProgress(firebase.firestore, uid, payload);
    const isFinished = itemType === 'courseItem' && meetsCompletionRatio(progress.watchedRanges, length);
    if (!isFinished || !canComplete(progress, isPro)) return progress;

    await callFunction(firebase.functions, 'completeCourseItem', { itemId, durationSec: length });
    return applyProgressChange(progress, { completed: true, isPro });
  },
  onSent: ({ payload, result, queryClient }) => updateCachedProgress(queryClient, payload.itemId, result),
};

const completeLesson = {
  keepsLastOnly: true,
  isBackground: true,
  sendItem: ({ payload, firebase }) =>
    callFunction(firebase.functions, 'completeLesson', { lessonId: payload.itemId }),
  onSent: ({ payload, queryClient }) =>
    updateCachedProgress(queryClient, payload.itemId, (progress) => applyProgressChange(progress, payload)),
};

export default { saveProgress, completeLesson };

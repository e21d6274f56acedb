import { getSubmissionId } from '../../functions/shared/challenges';
import { toImageFields } from '../../functions/shared/images';
import { callFunction } from '../firebase/callFunction';
import { getSubmissionQueryKey } from './submissions';

/** The call can return before the listener reports the write, and the sent work must stay on screen. */
function cacheSentSubmission({ id: requestId, payload: { challengeId, note }, media, uid, queryClient }) {
  const id = getSubmissionId(challengeId, uid);
  const newSubmission = { id, challengeId, userId: uid, state: 'submitted', submittedAt: Date.now() };

  queryClient.setQueryData(getSubmissionQueryKey(id), (submission) => ({
    ...(submission ?? newSubmission),
    ...toImageFields(media),
    note,
    requestId,
  }));
}

export default {
  submitChallenge: {
    sendItem: ({ id, payload: { challengeId, note }, media, firebase }) =>
      callFunction(firebase.functions, 'submitChallenge', {
        challengeId,
        note,
        requestId: id,
        images: media,
      }),
    onSent: cacheSentSubmission,
  },
};

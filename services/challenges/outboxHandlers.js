import { callFunction } from '../firebase/callFunction';

export default {
  submitChallenge: {
    sendItem: ({ id, payload: { challengeId, note }, media, firebase }) =>
      callFunction(firebase.functions, 'submitChallenge', {
        challengeId,
        note,
        requestId: id,
        images: media,
      }),
  },
};

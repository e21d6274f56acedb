import { updateMember } from './member';

export default {
  /** The payload is `{ fieldPath, value }` of the member's `users` document. */
  memberSetting: {
    keepsLastOnly: true,
    isBackground: true,
    sendItem: ({ firebase, uid, payload }) =>
      updateMember(firebase, uid, { [payload.fieldPath]: payload.value }),
  },
};

import { getFirestore } from 'firebase-admin/firestore';

import { defineCreateTrigger } from '../core/defineTrigger.js';

const DUPLICATE_MAX_COUNT = 10;

// A sign-out made offline leaves its token behind. Only the newest account on a phone keeps the token, so
// the next person to sign in there never sees the previous member's notifications.
export const deleteReplacedDeviceTokens = defineCreateTrigger({
  document: 'deviceTokens/{tokenId}',
  async handler({ after }) {
    const { docs } = await getFirestore()
      .collection('deviceTokens')
      .where('token', '==', after.token)
      .orderBy('updatedAt', 'desc')
      .limit(DUPLICATE_MAX_COUNT)
      .get();
    await Promise.all(docs.slice(1).map((snapshot) => snapshot.ref.delete()));
  },
});

import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { defineSchedule } from '../core/defineTrigger.js';
import { hasActiveClaim } from '../shared/challenges.js';
import { releaseClaim } from './claims.js';

const RELEASE_MAX_COUNT = 200;

export const releaseExpiredClaims = defineSchedule({
  schedule: 'every 5 minutes',
  async handler({ nowMs }) {
    const { docs } = await getFirestore()
      .collection('submissions')
      .where('claimExpiresAt', '<=', Timestamp.fromMillis(nowMs))
      .select()
      .limit(RELEASE_MAX_COUNT)
      .get();
    await Promise.all(
      docs.map((snapshot) => releaseClaim(snapshot.id, (submission) => !hasActiveClaim(submission, nowMs))),
    );
  },
});

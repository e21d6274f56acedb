import { importContent } from '../../functions/content/importContent.js';
import { DAY_MS, HOUR_MS } from '../../functions/shared/time.js';
import { waitForTriggers } from '../emulators/waitForTriggers.mjs';
import { resolveFromRoot } from '../scripts/paths.mjs';
import { createMemberAccounts, createMemberDocuments, setMediaUrlPrefixes } from './members.mjs';

// In order: a feature may refer to the documents of the ones before it.
const FEATURES = ['posts', 'comments', 'learn', 'challenges', 'live', 'chat', 'accounts', 'safety', 'alerts'];
const FEATURES_THAT_NEED_POSTS = ['posts', 'comments', 'safety', 'alerts'];
// The first challenge has closed, and the second closes in about two days.
const FIRST_CHALLENGE_AGE_MS = 12 * DAY_MS - 6 * HOUR_MS;

async function seedFeature(feature, context) {
  const { default: runFeatureSeed } = await import(`./${feature}.mjs`);
  await runFeatureSeed(context);
}

/** Fills an empty suite. With `isEmpty` the community has members and content, and no posts. */
export async function runSeed(context, { isEmpty = false } = {}) {
  const { auth, firestore, nowMs, getMediaUrl } = context;

  await createMemberAccounts(auth);
  await createMemberDocuments(firestore);
  // While the seed runs, callables must accept the seed's media as each member's own.
  await setMediaUrlPrefixes(firestore, getMediaUrl(''));
  await importContent({
    firestore,
    contentDirectory: resolveFromRoot('content'),
    mediaBaseUrl: getMediaUrl('images'),
    challengeStartDate: new Date(Math.floor((nowMs - FIRST_CHALLENGE_AGE_MS) / HOUR_MS) * HOUR_MS),
  });

  for (const feature of FEATURES.filter((name) => !isEmpty || !FEATURES_THAT_NEED_POSTS.includes(name))) {
    await waitForTriggers(firestore);
    await seedFeature(feature, context);
  }
  await setMediaUrlPrefixes(firestore, 'file://');
  await waitForTriggers(firestore);
}

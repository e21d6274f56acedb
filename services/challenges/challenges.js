import { collection, query, Timestamp, where } from 'firebase/firestore';

import { fetchDocument, fetchDocuments, fetchPage } from '../firebase/documents';

function createChallengesQuery(firestore, pastDateField) {
  return query(collection(firestore, 'challenges'), where(pastDateField, '<=', Timestamp.now()));
}

export function fetchChallenge(firestore, challengeId) {
  return fetchDocument(firestore, 'challenges', challengeId);
}

/** Returns the challenge that opened last, which may have closed since, or null. */
export async function fetchLatestChallenge(firestore) {
  const openedQuery = createChallengesQuery(firestore, 'opensAt');
  const { items } = await fetchPage(openedQuery, { orderField: 'opensAt', pageSize: 1 });
  return items[0] ?? null;
}

/** Returns a page of closed challenges, latest first, each with the `submission` of `uid` or null. */
export async function fetchPastChallengesPage(firestore, { uid, cursor }) {
  const closedQuery = createChallengesQuery(firestore, 'closesAt');
  const page = await fetchPage(closedQuery, { orderField: 'closesAt', cursor });
  if (page.items.length === 0) return page;

  const challengeIds = page.items.map((challenge) => challenge.id);
  const submissions = await fetchDocuments(
    query(
      collection(firestore, 'submissions'),
      where('userId', '==', uid),
      where('challengeId', 'in', challengeIds),
    ),
  );
  const items = page.items.map((challenge) => ({
    ...challenge,
    submission: submissions.find(({ challengeId }) => challengeId === challenge.id) ?? null,
  }));
  return { ...page, items };
}

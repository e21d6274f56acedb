import { collection, getCountFromServer, limit, query, where } from 'firebase/firestore';

import { getListedTerms, TERM_LIST_PATH } from '../../functions/shared/safety';
import { callFunction } from '../firebase/callFunction';
import { fetchDocument, fetchPage } from '../firebase/documents';

// Firestore bills one read per 1,000 counted documents.
const COUNTED_REPORT_MAX_COUNT = 1000;

function createOpenReportsQuery(firestore) {
  return query(collection(firestore, 'reports'), where('state', '==', 'open'));
}

/** Oldest first. */
export function fetchOpenReportsPage(firestore, cursor) {
  return fetchPage(createOpenReportsQuery(firestore), { orderField: 'createdAt', direction: 'asc', cursor });
}

/** Latest decision first. An open report has no `handledAt`, so the order leaves it out. */
export function fetchHandledReportsPage(firestore, cursor) {
  return fetchPage(collection(firestore, 'reports'), { orderField: 'handledAt', cursor });
}

export async function countOpenReports(firestore) {
  const countQuery = query(createOpenReportsQuery(firestore), limit(COUNTED_REPORT_MAX_COUNT));
  return (await getCountFromServer(countQuery)).data().count;
}

export function fetchSuspendedProfilesPage(firestore, cursor) {
  const profilesQuery = query(collection(firestore, 'profiles'), where('status', '==', 'suspended'));
  return fetchPage(profilesQuery, { orderField: 'displayName', direction: 'asc', cursor });
}

export async function fetchListedTerms(firestore) {
  return getListedTerms(await fetchDocument(firestore, TERM_LIST_PATH));
}

/** A decision is never queued: by the time it went out, another moderator might have made theirs. */
export function applyModerationAction(functions, { reportId, action }) {
  return callFunction(functions, 'applyModerationAction', { reportId, action });
}

export function reinstateMember(functions, userId) {
  return callFunction(functions, 'reinstateMember', { userId });
}

export function updateTermList(functions, change) {
  return callFunction(functions, 'updateTermList', change);
}

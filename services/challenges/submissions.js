import { collection, doc, query, where } from 'firebase/firestore';

import { callFunction } from '../firebase/callFunction';
import { fetchPage, subscribeToDocument } from '../firebase/documents';

const OLDEST_FIRST = { orderField: 'submittedAt', direction: 'asc' };

export function getSubmissionQueryKey(submissionId) {
  return ['submission', submissionId];
}

export function subscribeToSubmission(firestore, submissionId, onData, onError) {
  return subscribeToDocument(doc(firestore, 'submissions', submissionId), onData, onError);
}

/** Returns a page of waiting submissions, oldest first. The first page starts with the mentor's claims. */
export async function fetchReviewQueuePage(firestore, { mentorId, cursor }) {
  const submissions = collection(firestore, 'submissions');
  const waitingQuery = query(submissions, where('state', '==', 'submitted'));
  const claimedQuery = query(
    submissions,
    where('state', '==', 'in_review'),
    where('reviewerId', '==', mentorId),
  );

  const [waitingPage, claimedPage] = await Promise.all([
    fetchPage(waitingQuery, { ...OLDEST_FIRST, cursor }),
    cursor ? { items: [] } : fetchPage(claimedQuery, OLDEST_FIRST),
  ]);
  const reviewableItems = waitingPage.items.filter((submission) => submission.userId !== mentorId);
  return { items: [...claimedPage.items, ...reviewableItems], nextCursor: waitingPage.nextCursor };
}

export function claimSubmission(functions, submissionId) {
  return callFunction(functions, 'claimSubmission', { submissionId });
}

export function releaseSubmission(functions, submissionId) {
  return callFunction(functions, 'releaseSubmission', { submissionId });
}

export function completeSubmissionReview(functions, { submissionId, score, review, pins }) {
  return callFunction(functions, 'completeSubmissionReview', { submissionId, score, review, pins });
}

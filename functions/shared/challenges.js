import { canAccess } from './entitlement.js';
import { parseNumber } from './learnDocuments.js';
import { MINUTE_MS, toMillis } from './time.js';

const DEFAULT_CHALLENGE_XP = 50;

export const SCORE_MAX = 5;
export const TOP_REVIEW_MIN_SCORE = 4;
export const TOP_REVIEW_XP = 25;
export const CLAIM_DURATION_MS = 60 * MINUTE_MS;

export function getSubmissionId(challengeId, userId) {
  return `${challengeId}_${userId}`;
}

export function getChallengeXp(challenge) {
  return Math.round(parseNumber(challenge.xp) ?? DEFAULT_CHALLENGE_XP);
}

/** Returns 'upcoming', 'open' or 'closed'. A challenge without a valid `closesAt` is closed. */
export function getChallengePhase(challenge, nowMs) {
  if (nowMs < toMillis(challenge.opensAt)) return 'upcoming';
  return nowMs < toMillis(challenge.closesAt) ? 'open' : 'closed';
}

/** Returns the refusal reason that keeps `user` from sending or editing their work, or null. */
export function getSubmissionBlocker({ user, challenge, submission, nowMs }) {
  const phase = getChallengePhase(challenge, nowMs);
  if (phase === 'upcoming') return 'challengeNotOpen';
  if (phase === 'closed') return 'challengeClosed';
  if (submission && submission.state !== 'submitted') return 'submissionLocked';
  return canAccess(user, challenge) ? null : 'proRequired';
}

/** True while a mentor's claim keeps other mentors from reviewing `submission`. */
export function hasActiveClaim(submission, nowMs) {
  return submission.state === 'in_review' && nowMs < toMillis(submission.claimExpiresAt);
}

/** A claim that has timed out still counts until it is released or taken over. */
export function isClaimedBy(submission, userId) {
  return submission.state === 'in_review' && submission.reviewerId === userId;
}

export { claimSubmission } from './claimSubmission.js';
export { completeSubmissionReview } from './completeSubmissionReview.js';
export { releaseExpiredClaims } from './releaseExpiredClaims.js';
export { releaseSubmission } from './releaseSubmission.js';
export { submitChallenge } from './submitChallenge.js';

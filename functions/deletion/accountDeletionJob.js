import { definePagedJob } from '../core/definePagedJob.js';
import { deleteIdentity } from './deleteIdentity.js';
import { DELETION_STEPS } from './deletionSteps.js';

/**
 * Runs the steps in order, from `state.stepName`. A step that fills its page continues in a new job page,
 * so the work of one invocation is bounded however much the member has written.
 */
export const accountDeletionJob = definePagedJob({
  collection: 'accountDeletionJobs',
  async processPage({ state }) {
    // A step that a deployment has since renamed restarts the list, which is safe: steps are idempotent.
    const stepIndex = DELETION_STEPS.findIndex((step) => step.name === state.stepName);

    for (const step of DELETION_STEPS.slice(Math.max(stepIndex, 0))) {
      const hasMore = await step.processPage(state);
      if (hasMore) return { ...state, stepName: step.name };
    }
    await deleteIdentity(state);
    return null;
  },
});

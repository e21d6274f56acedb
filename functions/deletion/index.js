import { accountDeletionJob } from './accountDeletionJob.js';

export { deleteAccount } from './deleteAccount.js';

export const deleteAccountData = accountDeletionJob.trigger;
export const restartAccountDeletions = accountDeletionJob.restartSchedule;

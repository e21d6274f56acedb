import { accountDeletionJob } from './accountDeletionJob.js';
import { fileCleanupJob } from './fileCleanupJob.js';

export { deleteAccount } from './deleteAccount.js';

export const deleteAccountData = accountDeletionJob.trigger;
export const restartAccountDeletions = accountDeletionJob.restartSchedule;
export const cleanUpAccountFiles = fileCleanupJob.trigger;
export const restartFileCleanups = fileCleanupJob.restartSchedule;

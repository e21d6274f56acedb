import { getAuth } from 'firebase-admin/auth';

import { hashText } from '../accounts/hashText.js';
import { deleteSignInCode } from '../accounts/signInCodes.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { defineDeleteStep } from './defineDeletionStep.js';
import { fileCleanupJob } from './fileCleanupJob.js';

/** Requests for a sign-in code are counted under the hash of the address, where the uid would be. */
async function deleteEmailRecords(email) {
  await deleteSignInCode(email);
  await defineDeleteStep('rateLimits', 'subjectId').processPage({ userId: hashText(email) });
}

/**
 * Deletes the Auth user and then its `users` document, which stops a new registration until then, and starts
 * the cleanup of the files. `mediaUrlPrefix` comes from the job's state, not from the document: a job that
 * started without it may have anonymised posts without retaining their files.
 */
export async function deleteIdentity({ userId, mediaUrlPrefix }) {
  // getUsers returns no record, where getUser would throw, when a retry finds the account deleted.
  const {
    users: [account],
  } = await getAuth().getUsers([{ uid: userId }]);
  if (account?.email) await deleteEmailRecords(account.email);
  if (account) await getAuth().deleteUser(userId);

  const reference = getReference('users', userId);
  await runTransaction(async (transaction) => {
    const user = await readDocument(reference, transaction);
    if (!user) return;

    transaction.delete(reference);
    releaseMedia(transaction, user.avatarUrl ? [user.avatarUrl] : []);
    if (mediaUrlPrefix) fileCleanupJob.startJob({ urlPrefix: mediaUrlPrefix }, transaction);
  });
}

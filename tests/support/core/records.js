import { readRecords } from '../../../dev/emulators/records.mjs';
import { waitUntil } from './waitUntil.js';

function getRecords(kind) {
  return readRecords(process.env.MASHQ_SUITE_DIRECTORY, kind);
}

/** Returns `{ to, subject, text }` for each email that the SMTP server received for `address`, oldest first. */
export function getSentEmails(address) {
  return getRecords('emails').filter((email) => email.to === address);
}

export function waitForEmail(address) {
  return waitUntil(() => getSentEmails(address).at(-1) ?? null);
}

/** Returns the arguments of each `sendPush` call that named the device `token`, oldest first. */
export function getSentPushes(token) {
  return getRecords('pushes').filter((push) => push.tokens.some((device) => device.token === token));
}

/** Returns every URL that the functions deleted from the media bucket. */
export function getDeletedFileUrls() {
  return getRecords('deletedFiles');
}

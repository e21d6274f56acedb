import { getSentEmails } from './records.js';
import { createId } from './createId.js';

export function createEmail() {
  return `${createId('visitor')}@mashq.test`;
}

/** Returns the code in the latest email to `email`. */
export function getSentCode(email) {
  return getSentEmails(email).at(-1).text.match(/\d{6}/)[0];
}

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

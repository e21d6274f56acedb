import { PROJECT_ID } from '../../../dev/emulators/suiteEnvironment.mjs';
import { EMULATOR_HOSTS } from '../core/clients.js';
import { createId } from '../core/createId.js';
import { getSentEmails } from '../core/records.js';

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

export async function countResetLinks(email) {
  const response = await fetch(`http://${EMULATOR_HOSTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.filter((link) => link.email === email).length;
}

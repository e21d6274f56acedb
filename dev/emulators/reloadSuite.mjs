import { readFileSync, statSync } from 'node:fs';

import { getFingerprint } from '../scripts/fingerprint.mjs';
import { resolveFromRoot } from '../scripts/paths.mjs';
import { FUNCTIONS_LOAD_FAILURE, getLogPath } from './startSuite.mjs';
import { DEV_CONFIG } from './suiteDirectory.mjs';
import { LOOPBACK_HOST, PROJECT_ID } from './suiteEnvironment.mjs';

export function getFunctionsFingerprint() {
  return getFingerprint(['functions', DEV_CONFIG.functions.source]);
}

/** The CLI watches only dev/functions. This hub request reloads the code and responds once it is loaded. */
export async function reloadFunctions(suite) {
  const logOffset = statSync(getLogPath(suite)).size;
  await fetch(`http://${LOOPBACK_HOST}:${suite.ports.hub}/functions/enableBackgroundTriggers`, {
    method: 'PUT',
  });
  const log = readFileSync(getLogPath(suite)).subarray(logOffset).toString();
  if (log.includes(FUNCTIONS_LOAD_FAILURE)) throw new Error(`The functions did not load:\n${log}`);
}

export async function reloadRules(suite) {
  const content = readFileSync(resolveFromRoot(DEV_CONFIG.firestore.rules), 'utf8');
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${suite.ports.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  if (!response.ok) throw new Error(`firestore.rules did not compile:\n${await response.text()}`);
}

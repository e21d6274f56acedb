import path from 'node:path';

import { reloadFunctions, reloadRules } from './reloadSuite.mjs';
import { LOOPBACK_HOST, PROJECT_ID } from './suiteEnvironment.mjs';

export const DATABASE_NAME = `projects/${PROJECT_ID}/databases/(default)`;
const EXPORT_NAME = 'firestore';

/** Sends a request to the emulator on `port`, and returns the response body. */
export async function requestEmulator(port, method, urlPath, body) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${urlPath}`, {
    method,
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${urlPath} failed with status ${response.status}: ${text}`);
  return text;
}

/** Deletes every account and document without running a trigger for any of them. */
export async function clearSuite(suite) {
  await requestEmulator(suite.ports.auth, 'DELETE', `/emulator/v1/projects/${PROJECT_ID}/accounts`);
  // A reset also clears the triggers and the rules, and only disabled triggers are registered again.
  await requestEmulator(suite.ports.hub, 'PUT', '/functions/disableBackgroundTriggers');
  await requestEmulator(suite.ports.firestore, 'POST', '/reset');
  await reloadFunctions(suite);
  await reloadRules(suite);
}

export async function exportDocuments(suite, directory) {
  await requestEmulator(suite.ports.firestore, 'POST', `/emulator/v1/projects/${PROJECT_ID}:export`, {
    database: DATABASE_NAME,
    export_directory: directory,
    export_name: EXPORT_NAME,
  });
}

/** An import runs no trigger. */
export async function importDocuments(suite, directory) {
  await requestEmulator(suite.ports.firestore, 'POST', `/emulator/v1/projects/${PROJECT_ID}:import`, {
    database: DATABASE_NAME,
    export_directory: path.join(directory, EXPORT_NAME, `${EXPORT_NAME}.overall_export_metadata`),
  });
}

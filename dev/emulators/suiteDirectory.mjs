import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { resolveFromRoot } from '../scripts/paths.mjs';
import { LOOPBACK_HOST } from './suiteEnvironment.mjs';

export const DEV_CONFIG = JSON.parse(readFileSync(resolveFromRoot('firebase.dev.json'), 'utf8'));

/** The Firebase CLI looks for its SDK in the source directory, and one copy must serve both directories. */
function linkFunctionsModules() {
  const linkPath = resolveFromRoot(DEV_CONFIG.functions.source, 'node_modules');
  if (!existsSync(linkPath)) symlinkSync('../../functions/node_modules', linkPath);
}

function buildConfig({ directory, host, ports }) {
  const internalEmulators = ['hub', 'logging', 'eventarc', 'tasks'].map((name) => [
    name,
    { host: LOOPBACK_HOST, port: ports[name] },
  ]);
  return {
    firestore: { rules: resolveFromRoot(DEV_CONFIG.firestore.rules) },
    functions: { source: path.relative(directory, resolveFromRoot(DEV_CONFIG.functions.source)) },
    emulators: {
      ...DEV_CONFIG.emulators,
      ...Object.fromEntries(internalEmulators),
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
    },
  };
}

/** A recent `motd.fetched` and `usage: false` keep the CLI from making any request of its own. */
function writeCliSettings(directory) {
  mkdirSync(path.join(directory, 'configstore'));
  writeFileSync(
    path.join(directory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
}

/** Creates the temporary directory that holds one suite's configuration, logs and records. */
export function createSuiteDirectory({ host, ports }) {
  const directory = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'mashq-')));
  linkFunctionsModules();
  writeCliSettings(directory);
  writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildConfig({ directory, host, ports })),
  );
  return directory;
}

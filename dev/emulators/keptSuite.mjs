import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveFromRoot, resolveStatePath } from '../scripts/paths.mjs';
import { isPortFree } from '../scripts/ports.mjs';
import { getFunctionsFingerprint, reloadFunctions, reloadRules } from './reloadSuite.mjs';

// A kept suite runs in a background process and serves every later run in this checkout.

const STATE_PATH = resolveStatePath('kept-suite.json');

function saveState(suite) {
  mkdirSync(path.dirname(STATE_PATH), { recursive: true });
  writeFileSync(STATE_PATH, JSON.stringify(suite));
}

async function findRunningSuite() {
  if (!existsSync(STATE_PATH)) return null;
  const suite = JSON.parse(readFileSync(STATE_PATH, 'utf8'));
  return (await isPortFree(suite.ports.hub)) ? null : suite;
}

/** Returns the kept suite with the current functions and rules loaded, or null when none is running. */
export async function findKeptSuite() {
  const suite = await findRunningSuite();
  if (!suite) return null;

  const functionsFingerprint = getFunctionsFingerprint();
  if (functionsFingerprint !== suite.functionsFingerprint) {
    await reloadFunctions(suite);
    saveState({ ...suite, functionsFingerprint });
  }
  await reloadRules(suite);
  return suite;
}

export async function startKeptSuite() {
  const functionsFingerprint = getFunctionsFingerprint();
  const child = fork(resolveFromRoot('dev/scripts/serveKeptSuite.mjs'), { detached: true, stdio: 'ignore' });
  const [{ suite, errorMessage }] = await once(child, 'message');
  if (errorMessage) throw new Error(errorMessage);

  child.disconnect();
  child.unref();
  saveState({ ...suite, functionsFingerprint, processId: child.pid });
  return suite;
}

export async function stopKeptSuite() {
  const suite = await findRunningSuite();
  if (suite) process.kill(suite.processId, 'SIGTERM');
  rmSync(STATE_PATH, { force: true });
}

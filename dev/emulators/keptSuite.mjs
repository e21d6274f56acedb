import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { resolveFromRoot, resolveStatePath } from '../scripts/paths.mjs';
import { isPortFree } from '../scripts/ports.mjs';
import { getFunctionsFingerprint, reloadFunctions, reloadRules } from './reloadSuite.mjs';

// A kept suite runs in a background process and serves every later run in this checkout. Tests and
// screenshots need different data, so each keeps a suite under its own name.

function getStatePath(name) {
  return resolveStatePath(`${name}.json`);
}

function saveState(name, suite) {
  mkdirSync(resolveStatePath(), { recursive: true });
  writeFileSync(getStatePath(name), JSON.stringify(suite));
}

async function findRunningSuite(name) {
  if (!existsSync(getStatePath(name))) return null;
  const suite = JSON.parse(readFileSync(getStatePath(name), 'utf8'));
  return (await isPortFree(suite.ports.hub)) ? null : suite;
}

/** Returns the kept suite with the current functions and rules loaded, or null when none is running. */
async function findKeptSuite(name) {
  const suite = await findRunningSuite(name);
  if (!suite) return null;

  const functionsFingerprint = getFunctionsFingerprint();
  if (functionsFingerprint !== suite.functionsFingerprint) {
    await reloadFunctions(suite);
    saveState(name, { ...suite, functionsFingerprint });
  }
  await reloadRules(suite);
  return suite;
}

async function startKeptSuite(name) {
  const functionsFingerprint = getFunctionsFingerprint();
  const child = fork(resolveFromRoot('dev/scripts/serveKeptSuite.mjs'), { detached: true, stdio: 'ignore' });
  const [{ suite, errorMessage }] = await once(child, 'message');
  if (errorMessage) throw new Error(errorMessage);

  child.disconnect();
  child.unref();
  saveState(name, { ...suite, functionsFingerprint, processId: child.pid });
  return suite;
}

export async function stopKeptSuite(name) {
  const suite = await findRunningSuite(name);
  if (suite) process.kill(suite.processId, 'SIGTERM');
  rmSync(getStatePath(name), { force: true });
}

/** Returns the kept suite `name`. If none is running, starts it when `shouldKeep`, or returns null. */
export async function getKeptSuite(name, { shouldKeep }) {
  return (await findKeptSuite(name)) ?? (shouldKeep ? startKeptSuite(name) : null);
}

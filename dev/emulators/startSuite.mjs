import { spawn, spawnSync } from 'node:child_process';
import { existsSync, openSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { findFreePorts } from '../scripts/ports.mjs';
import { addCleanup, findCommand, stopProcess } from '../scripts/processes.mjs';
import { appendRecord } from './records.mjs';
import { startSmtpServer } from './smtpServer.mjs';
import { createSuiteDirectory } from './suiteDirectory.mjs';
import { getSuiteEnvironment, LOOPBACK_HOST, PROJECT_ID } from './suiteEnvironment.mjs';

const PORT_NAMES = [
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'inspector',
  'smtp',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];
const START_TIMEOUT_SEC = 240;
const POLL_INTERVAL_MS = 250;
// Each parallel call takes a process of about 140 MB.
const PARALLEL_CALL_MAX_COUNT = 6;
const LOG_TAIL_LENGTH = 4000;

export const FUNCTIONS_LOAD_FAILURE = 'Failed to load function definition';

function assertPrerequisites() {
  if (!findCommand('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14');
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function getLogPath(suite) {
  return path.join(suite.directory, 'emulators.log');
}

function spawnCli(suite, { isParallel, dataDirectory }) {
  const cliArguments = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  // With a debugger port the CLI runs every call in one warm worker, instead of starting a process for each.
  if (!isParallel) cliArguments.push('--inspect-functions', String(suite.ports.inspector));
  if (dataDirectory) cliArguments.push('--export-on-exit', dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) cliArguments.push('--import', dataDirectory);

  const logDescriptor = openSync(getLogPath(suite), 'a');
  return spawn('firebase', cliArguments, {
    cwd: suite.directory,
    // In its own process group the CLI gets one SIGINT, from stopSuite; a second one would abort its export.
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
      ...process.env,
      ...getSuiteEnvironment(suite),
      TMPDIR: suite.directory,
      XDG_CONFIG_HOME: suite.directory,
      NO_UPDATE_NOTIFIER: '1',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SEC),
      FUNCTIONS_EMULATOR_PARALLEL: String(PARALLEL_CALL_MAX_COUNT),
    },
  });
}

async function waitUntilReady(suite, cli) {
  const deadlineMs = Date.now() + START_TIMEOUT_SEC * 1000;
  for (;;) {
    const log = readFileSync(getLogPath(suite), 'utf8');
    const hasExited = cli.exitCode !== null || cli.signalCode !== null;
    if (log.includes(FUNCTIONS_LOAD_FAILURE) || hasExited || Date.now() > deadlineMs) {
      throw new Error(`The Firebase emulators did not start:\n${log.slice(-LOG_TAIL_LENGTH)}`);
    }
    if (log.includes('All emulators ready')) return;
    await delay(POLL_INTERVAL_MS);
  }
}

/**
 * Starts a suite: the Auth, Firestore and Functions emulators and an SMTP server. It stops with the script,
 * or earlier through the returned `stopSuite`.
 *
 * @param {object} options
 * @param {string} [options.host] the address that the three emulators listen on
 * @param {object} [options.ports] fixed ports by name; the others are free ones
 * @param {boolean} [options.isParallel] runs function calls in parallel processes, as production does
 * @param {string} [options.dataDirectory] imported at the start and exported at the stop
 * @param {(email: { to, subject, text }) => void} [options.onEmail]
 */
export async function startSuite({
  host = LOOPBACK_HOST,
  isParallel,
  dataDirectory,
  onEmail,
  ...options
} = {}) {
  assertPrerequisites();
  const ports = { ...(await findFreePorts(PORT_NAMES)), ...options.ports };
  const suite = { ports, directory: createSuiteDirectory({ host, ports }) };

  const stopSmtpServer = await startSmtpServer(ports.smtp, (email) => {
    appendRecord(suite.directory, 'emails', email);
    onEmail?.(email);
  });
  const cli = spawnCli(suite, { isParallel, dataDirectory });

  const readyPromise = waitUntilReady(suite, cli);

  let stopPromise;
  function stopSuite() {
    // A CLI that is interrupted while it starts can leave the Firestore emulator running.
    stopPromise ??= Promise.allSettled([readyPromise])
      .then(() => stopProcess(cli, 'SIGINT'))
      .then(stopSmtpServer)
      .then(() => rmSync(suite.directory, { recursive: true, force: true }));
    return stopPromise;
  }
  addCleanup(stopSuite);

  await readyPromise;
  if (stopPromise) throw new Error('The emulators were stopped while they started.');
  return { ...suite, stopSuite };
}

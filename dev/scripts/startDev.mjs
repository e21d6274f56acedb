import { spawn } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { FUNCTION_DEFINITIONS } from '../../functions/createFunctions.js';
import { MINUTE_MS } from '../../functions/shared/time.js';
import { connectAdmin } from '../emulators/connectAdmin.mjs';
import { getFunctionsFingerprint, reloadFunctions } from '../emulators/reloadSuite.mjs';
import { getLogPath, startSuite } from '../emulators/startSuite.mjs';
import { clearSuite } from '../emulators/suiteData.mjs';
import { DEV_CONFIG } from '../emulators/suiteDirectory.mjs';
import { LOOPBACK_HOST } from '../emulators/suiteEnvironment.mjs';
import { fakeDependencies } from '../functions/fakeDependencies.js';
import { createSeedContext } from '../seed/createSeedContext.mjs';
import { moveMediaUrls } from '../seed/moveMediaUrls.mjs';
import { runSeed } from '../seed/runSeed.mjs';
import { runExpo } from './expoCli.mjs';
import { resolveStatePath } from './paths.mjs';
import { isPortFree } from './ports.mjs';
import { addCleanup, runScript, stopProcess } from './processes.mjs';

const EXPO_PORT = 8081;
const EMULATOR_PORTS = Object.fromEntries(
  ['auth', 'firestore', 'functions'].map((name) => [name, DEV_CONFIG.emulators[name].port]),
);
const RELOAD_CHECK_INTERVAL_MS = 2000;
const FLAGS = ['localhost', 'empty', 'reset', 'dev-client'];

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks use 192.168; the other private ranges often belong to a VPN or to containers.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? LOOPBACK_HOST;
}

async function assertPortsFree() {
  for (const [name, port] of Object.entries({ ...EMULATOR_PORTS, Expo: EXPO_PORT })) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it and try again.`);
    }
  }
}

function printEmail({ to, subject, text }) {
  console.log(`\nEmail to ${to}: ${subject}\n${text}\n`);
}

/** Prints what the functions log, and the password reset links that the Auth emulator would send. */
function printServerLog(suite) {
  const tail = spawn('tail', ['-n', '0', '-f', getLogPath(suite)]);
  addCleanup(() => stopProcess(tail));
  createInterface(tail.stdout).on('line', (line) => {
    if (/error|Push to|follow this link/i.test(line)) console.log(line);
  });
}

async function prepareData(suite, { mediaBaseUrl, isEmpty }) {
  const admin = connectAdmin(suite);
  const seedReference = admin.firestore.doc('devState/seed');
  const seededBaseUrl = (await seedReference.get()).get('mediaBaseUrl');

  if (!seededBaseUrl) {
    console.log('Seeding the database…');
    // An interrupted seed leaves accounts behind.
    if ((await admin.auth.listUsers(1)).users.length > 0) await clearSuite(suite);
    await runSeed(createSeedContext({ admin, mediaBaseUrl }), { isEmpty });
  } else if (seededBaseUrl !== mediaBaseUrl) {
    await moveMediaUrls(admin.firestore, seededBaseUrl, mediaBaseUrl);
  }
  await seedReference.set({ mediaBaseUrl });
}

function repeatTask(task, intervalMs) {
  const timer = setInterval(() => task().catch((error) => console.error(error.message)), intervalMs);
  addCleanup(() => clearInterval(timer));
}

/** The Functions emulator ignores schedules. */
async function runSchedules() {
  for (const { kind, handler } of Object.values(FUNCTION_DEFINITIONS)) {
    if (kind === 'schedule') await handler({ nowMs: Date.now(), dependencies: fakeDependencies });
  }
}

function watchFunctions(suite) {
  let loadedFingerprint = getFunctionsFingerprint();
  repeatTask(async () => {
    const fingerprint = getFunctionsFingerprint();
    if (fingerprint === loadedFingerprint) return;
    loadedFingerprint = fingerprint;
    await reloadFunctions(suite);
    console.log('Reloaded the functions.');
  }, RELOAD_CHECK_INTERVAL_MS);
}

await runScript(async () => {
  const { values: flags } = parseArgs({
    options: Object.fromEntries(FLAGS.map((name) => [name, { type: 'boolean' }])),
  });
  const address = flags.localhost ? LOOPBACK_HOST : findLanAddress();
  const dataDirectory = resolveStatePath(flags.empty ? 'data-empty' : 'data');
  await assertPortsFree();
  mkdirSync(resolveStatePath(), { recursive: true });
  if (flags.reset) rmSync(dataDirectory, { recursive: true, force: true });

  console.log('Starting the Firebase emulators…');
  const suite = await startSuite({
    host: flags.localhost ? LOOPBACK_HOST : '0.0.0.0',
    ports: EMULATOR_PORTS,
    dataDirectory,
    onEmail: printEmail,
  });
  addCleanup(() => console.log('\nSaving the data and stopping the emulators…'));
  await prepareData(suite, { mediaBaseUrl: `http://${address}:${EXPO_PORT}`, isEmpty: flags.empty });
  printServerLog(suite);
  watchFunctions(suite);
  repeatTask(runSchedules, MINUTE_MS);

  console.log(`Ready. dev/README.md lists the test logins. The server's log is ${getLogPath(suite)}`);
  return runExpo(
    [
      'start',
      'dev',
      '--port',
      String(EXPO_PORT),
      flags.localhost ? '--localhost' : '--lan',
      flags['dev-client'] ? '--dev-client' : '--go',
    ],
    // Metro then binds and announces the same address that the seeded URLs hold.
    { REACT_NATIVE_PACKAGER_HOSTNAME: address, NODE_OPTIONS: '--dns-result-order=ipv4first' },
  );
});

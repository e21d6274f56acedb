import { execFileSync } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';

import jestConfig from '../../jest.config.js';
import { getKeptSuite, stopKeptSuite } from '../emulators/keptSuite.mjs';
import { getLogPath, startSuite } from '../emulators/startSuite.mjs';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths.mjs';
import { runNode, runScript } from './processes.mjs';

const JEST_PATH = resolveFromRoot('node_modules/jest/bin/jest.js');
const KEPT_SUITE_NAME = 'kept-suite';
const SCRIPT_FLAGS = ['--keep-emulators', '--stop-emulators'];
// Each worker has a suite of its own, which takes about 1.5 GB and a core.
const WORKER_MAX_COUNT = 3;
const TEST_FILES_PER_WORKER = 5;

const flags = process.argv.slice(2).filter((argument) => SCRIPT_FLAGS.includes(argument));
const jestArguments = process.argv.slice(2).filter((argument) => !SCRIPT_FLAGS.includes(argument));

function listTestPaths() {
  const output = execFileSync(process.execPath, [JEST_PATH, '--listTests', '--json', ...jestArguments], {
    cwd: ROOT_DIRECTORY,
  });
  return JSON.parse(output).map((testPath) => path.relative(ROOT_DIRECTORY, testPath));
}

function isUnitTest(testPath) {
  return testPath.includes('__tests__');
}

function isConcurrencyTest(testPath) {
  return testPath.startsWith('tests/concurrency/');
}

async function getSerialSuites(testCount) {
  if (testCount === 0) return [];

  const keptSuite = await getKeptSuite(KEPT_SUITE_NAME, { shouldKeep: flags.includes('--keep-emulators') });
  if (keptSuite) {
    console.log(`Using the kept emulators. Their log is ${getLogPath(keptSuite)}`);
    return [keptSuite];
  }
  const workerCount = Math.min(
    WORKER_MAX_COUNT,
    os.availableParallelism(),
    Math.ceil(testCount / TEST_FILES_PER_WORKER),
  );
  console.log(`Starting ${workerCount} emulator suite(s)…`);
  return Promise.all(Array.from({ length: workerCount }, () => startSuite()));
}

/** Runs the selected tests outside `ignoredProjects` with one worker for each suite, then stops the suites. */
async function runJest(suites, ignoredProjects) {
  const workerArguments = suites.length > 0 ? [`--maxWorkers=${suites.length}`] : [];
  const exitCode = await runNode(
    JEST_PATH,
    [...jestArguments, ...workerArguments, '--ignoreProjects', ...ignoredProjects],
    { MASHQ_SUITES: JSON.stringify(suites) },
  );
  await Promise.all(suites.map((suite) => suite.stopSuite?.()));
  return exitCode;
}

await runScript(async () => {
  if (flags.includes('--stop-emulators')) return stopKeptSuite(KEPT_SUITE_NAME);

  const testPaths = listTestPaths();
  if (testPaths.length === 0) throw new Error(`No test file matches: ${jestArguments.join(' ')}`);
  const serialPaths = testPaths.filter((testPath) => !isConcurrencyTest(testPath));
  const exitCodes = [];

  if (serialPaths.length > 0) {
    const suites = await getSerialSuites(serialPaths.filter((testPath) => !isUnitTest(testPath)).length);
    exitCodes.push(await runJest(suites, ['concurrency']));
  }
  if (testPaths.some(isConcurrencyTest)) {
    console.log('Starting an emulator suite with parallel functions…');
    const otherProjects = jestConfig.projects
      .map((project) => project.displayName)
      .filter((name) => name !== 'concurrency');
    exitCodes.push(await runJest([await startSuite({ isParallel: true })], otherProjects));
  }
  return Math.max(...exitCodes);
});

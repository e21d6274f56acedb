import os from 'node:os';

import jestConfig from '../../jest.config.js';
import { checkIndexes, fetchUsedIndexes } from '../emulators/checkIndexes.mjs';
import { getKeptSuite, stopKeptSuite } from '../emulators/keptSuite.mjs';
import { saveSuiteLogs } from '../emulators/saveSuiteLogs.mjs';
import { getLogPath, startSuite } from '../emulators/startSuite.mjs';
import { listTestPaths, runJest } from './jestCli.mjs';
import { runScript } from './processes.mjs';

const KEPT_SUITE_NAME = 'kept-suite';
const SCRIPT_FLAGS = ['--keep-emulators', '--stop-emulators', '--check-indexes', '--write-indexes'];
const SERIAL_EMULATOR_TEST_PATTERN = /^tests\/(rules|functions|screens|acceptance)\//;
const CONCURRENCY_TEST_PATTERN = /^tests\/concurrency\//;
// Each worker has a suite of its own; together they take about 2 GB and a core.
const WORKER_MAX_COUNT = 3;
const TEST_FILES_PER_WORKER = 5;

const flags = new Set(process.argv.filter((argument) => SCRIPT_FLAGS.includes(argument)));
const jestArguments = process.argv.slice(2).filter((argument) => !flags.has(argument));

async function getSerialSuites(testFileCount) {
  if (testFileCount === 0) return [];

  const keptSuite = await getKeptSuite(KEPT_SUITE_NAME, { shouldKeep: flags.has('--keep-emulators') });
  if (keptSuite) {
    console.log(`Using the kept emulators. Their log is ${getLogPath(keptSuite)}`);
    return [keptSuite];
  }
  const workerCount = Math.min(
    WORKER_MAX_COUNT,
    os.availableParallelism(),
    Math.ceil(testFileCount / TEST_FILES_PER_WORKER),
  );
  console.log(`Starting ${workerCount} emulator suite(s)…`);
  return Promise.all(Array.from({ length: workerCount }, () => startSuite()));
}

/** Runs the selected tests outside `ignoredProjects` on `suites`, then stops those that are not kept. */
async function runProjects(suites, ignoredProjects) {
  const exitCode = await runJest([...jestArguments, '--ignoreProjects', ...ignoredProjects], suites);
  if (exitCode !== 0) saveSuiteLogs(suites);
  const usedIndexes = (await Promise.all(suites.map(fetchUsedIndexes))).flat();
  await Promise.all(suites.map((suite) => suite.stopSuite?.()));
  return { exitCode, usedIndexes };
}

await runScript(async () => {
  if (flags.has('--stop-emulators')) return stopKeptSuite(KEPT_SUITE_NAME);

  const testPaths = listTestPaths(jestArguments);
  if (testPaths.length === 0) throw new Error(`No test file matches: ${jestArguments.join(' ')}`);
  const countTestFiles = (pattern) => testPaths.filter((testPath) => pattern.test(testPath)).length;
  const concurrencyFileCount = countTestFiles(CONCURRENCY_TEST_PATTERN);
  const results = [];

  if (concurrencyFileCount < testPaths.length) {
    const suites = await getSerialSuites(countTestFiles(SERIAL_EMULATOR_TEST_PATTERN));
    results.push(await runProjects(suites, ['concurrency']));
  }
  if (concurrencyFileCount > 0) {
    console.log('Starting an emulator suite with parallel functions…');
    const otherProjects = jestConfig.projects
      .map((project) => project.displayName)
      .filter((name) => name !== 'concurrency');
    results.push(await runProjects([await startSuite({ isParallel: true })], otherProjects));
  }

  const exitCodes = results.map((result) => result.exitCode);
  if (flags.has('--check-indexes') || flags.has('--write-indexes')) {
    const usedIndexes = results.flatMap((result) => result.usedIndexes);
    exitCodes.push(await checkIndexes(usedIndexes, { shouldWrite: flags.has('--write-indexes') }));
  }
  return Math.max(...exitCodes);
});

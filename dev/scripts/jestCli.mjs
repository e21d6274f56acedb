import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { resolveFromRoot, ROOT_DIRECTORY } from './paths.mjs';
import { runNode } from './processes.mjs';

const JEST_PATH = resolveFromRoot('node_modules/jest/bin/jest.js');

/** Returns the test files that `jestArguments` select, relative to the repository root. */
export function listTestPaths(jestArguments) {
  const output = execFileSync(process.execPath, [JEST_PATH, '--listTests', '--json', ...jestArguments], {
    cwd: ROOT_DIRECTORY,
  });
  return JSON.parse(output).map((testPath) => path.relative(ROOT_DIRECTORY, testPath));
}

/** Runs Jest with one worker for each of `suites`, and returns its exit code. */
export function runJest(jestArguments, suites) {
  const workerArguments = suites.length > 0 ? [`--maxWorkers=${suites.length}`] : [];
  return runNode(JEST_PATH, [...workerArguments, ...jestArguments], {
    MASHQ_SUITES: JSON.stringify(suites),
    // Rendering makes much short-lived garbage, and a larger young generation collects it less often.
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`,
  });
}

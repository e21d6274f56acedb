import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveStatePath } from '../scripts/paths.mjs';
import { getLogPath } from './startSuite.mjs';

const LOG_DIRECTORY = resolveStatePath('emulator-logs');
const ERROR_LINE_PATTERN = /"severity":"ERROR"|Error:/;
const ERROR_LINE_MAX_COUNT = 20;

/** Copies each log out of its suite's temporary directory, and prints its last errors for a CI log. */
export function saveSuiteLogs(suites) {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  for (const suite of suites) {
    const log = readFileSync(getLogPath(suite), 'utf8');
    const savedPath = path.join(LOG_DIRECTORY, `${path.basename(suite.directory)}.log`);
    writeFileSync(savedPath, log);

    const errorLines = log.split('\n').filter((line) => ERROR_LINE_PATTERN.test(line));
    console.log([`Emulator log: ${savedPath}`, ...errorLines.slice(-ERROR_LINE_MAX_COUNT)].join('\n'));
  }
}

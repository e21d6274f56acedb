import { readFileSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { resolveFromRoot } from '../scripts/paths.mjs';
import { addIndexes, describeIndex, findMissingIndexes, toIndex } from './indexes.mjs';
import { DATABASE_NAME, requestEmulator } from './suiteData.mjs';
import { PROJECT_ID } from './suiteEnvironment.mjs';

// The emulator runs any query, but production refuses one that has no index.

const INDEXES_PATH = resolveFromRoot('firestore.indexes.json');

/** Returns the indexes that the queries which ran on `suite` need. */
export async function fetchUsedIndexes(suite) {
  const urlPath = `/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${DATABASE_NAME}`;
  const { reports = [] } = JSON.parse(await requestEmulator(suite.ports.firestore, 'GET', urlPath));
  return reports.map((report) => toIndex(report.index));
}

/** Lists the missing indexes, or with `shouldWrite` adds them to the file. Returns an exit code. */
export async function checkIndexes(usedIndexes, { shouldWrite }) {
  const config = JSON.parse(readFileSync(INDEXES_PATH, 'utf8'));
  const missingIndexes = findMissingIndexes(config, usedIndexes);
  if (missingIndexes.length === 0) return 0;

  const list = missingIndexes.map(describeIndex).join('\n');
  if (!shouldWrite) {
    console.error(`firestore.indexes.json lacks these indexes. Add them with --write-indexes.\n${list}`);
    return 1;
  }
  const formatOptions = { ...(await resolveConfig(INDEXES_PATH)), filepath: INDEXES_PATH };
  writeFileSync(
    INDEXES_PATH,
    await format(JSON.stringify(addIndexes(config, missingIndexes)), formatOptions),
  );
  console.log(`Added to firestore.indexes.json:\n${list}`);
  return 0;
}

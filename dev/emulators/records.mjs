import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// The fakes run in other processes than the tests, so they record their calls in files:
// `emails`, `pushes`, `uploadedFiles` and `deletedFiles`, one JSON value a line.

function getRecordsPath(suiteDirectory, kind) {
  return path.join(suiteDirectory, `${kind}.jsonl`);
}

export function appendRecord(suiteDirectory, kind, record) {
  appendFileSync(getRecordsPath(suiteDirectory, kind), `${JSON.stringify(record)}\n`);
}

export function readRecords(suiteDirectory, kind) {
  const recordsPath = getRecordsPath(suiteDirectory, kind);
  if (!existsSync(recordsPath)) return [];
  const completeLines = readFileSync(recordsPath, 'utf8').split('\n').slice(0, -1);
  return completeLines.map((line) => JSON.parse(line));
}

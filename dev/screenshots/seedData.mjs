import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MINUTE_MS } from '../../functions/shared/time.js';
import { clearSuite, exportDocuments, importDocuments } from '../emulators/suiteData.mjs';
import { getFingerprint } from '../scripts/fingerprint.mjs';
import { resolveStatePath } from '../scripts/paths.mjs';
import { createMemberAccounts } from '../seed/members.mjs';
import { runSeed } from '../seed/runSeed.mjs';

const SNAPSHOT_DIRECTORY = resolveStatePath('seed-snapshot');
const MANIFEST_PATH = path.join(SNAPSHOT_DIRECTORY, 'manifest.json');
// The seed's times are relative to its run, and its live session does not stay live for long.
const SNAPSHOT_MAX_AGE_MS = 25 * MINUTE_MS;

function isSnapshotCurrent(fingerprint) {
  if (!existsSync(MANIFEST_PATH)) return false;
  const manifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
  return manifest.fingerprint === fingerprint && Date.now() - manifest.createdAtMs < SNAPSHOT_MAX_AGE_MS;
}

export function deleteSeedSnapshot() {
  rmSync(SNAPSHOT_DIRECTORY, { recursive: true, force: true });
}

/** Puts `suite` in the seeded state, from the last seed's snapshot while that is current. */
export async function restoreSeedData(suite, context) {
  const fingerprint = getFingerprint(['dev/seed', 'content']);
  await clearSuite(suite);
  if (isSnapshotCurrent(fingerprint)) {
    await Promise.all([importDocuments(suite, SNAPSHOT_DIRECTORY), createMemberAccounts(context.auth)]);
    return;
  }

  console.log('Seeding the database…');
  await runSeed(context);
  deleteSeedSnapshot();
  mkdirSync(SNAPSHOT_DIRECTORY, { recursive: true });
  await exportDocuments(suite, SNAPSHOT_DIRECTORY);
  writeFileSync(MANIFEST_PATH, JSON.stringify({ fingerprint, createdAtMs: Date.now() }));
}

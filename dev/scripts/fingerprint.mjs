import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveFromRoot } from './paths.mjs';

const IGNORED_NAMES = new Set(['node_modules', '__tests__']);

function listFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !IGNORED_NAMES.has(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

/** Returns a hash of the source files under `directories`, which are relative to the repository root. */
export function getFingerprint(directories) {
  const hash = createHash('sha1');
  for (const filePath of directories.flatMap((directory) => listFiles(resolveFromRoot(directory)))) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

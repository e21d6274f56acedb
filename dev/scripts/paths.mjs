import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function resolveFromRoot(...pathSegments) {
  return path.join(ROOT_DIRECTORY, ...pathSegments);
}

/** State that the scripts keep between runs. Git ignores the directory. */
export function resolveStatePath(...pathSegments) {
  return resolveFromRoot('.mashq', ...pathSegments);
}

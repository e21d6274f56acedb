import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths.mjs';

const cleanups = [];
let exitPromise = null;

/** Registers `cleanup` to run before the script exits. The last one registered runs first. */
export function addCleanup(cleanup) {
  cleanups.unshift(cleanup);
}

export function exitScript(exitCode) {
  exitPromise ??= (async () => {
    for (const cleanup of cleanups) await cleanup();
    process.exit(exitCode);
  })();
  return exitPromise;
}

/** Runs `main`, which may return an exit code. The cleanups run after it, after an error and on Ctrl-C. */
export async function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitScript(130));
  try {
    await exitScript((await main()) ?? 0);
  } catch (error) {
    if (!exitPromise) console.error(error.constructor === Error ? error.message : error);
    await exitScript(1);
  }
}

export async function stopProcess(child, signal = 'SIGTERM') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Runs a Node.js script in the foreground and returns its exit code. */
export async function runNode(scriptPath, scriptArguments, environment) {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  addCleanup(() => stopProcess(child));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Returns the path of `command` on PATH, or null. */
export function findCommand(command) {
  const result = spawnSync('sh', ['-c', 'command -v "$0"', command], { encoding: 'utf8' });
  return result.status === 0 ? result.stdout.trim() : null;
}

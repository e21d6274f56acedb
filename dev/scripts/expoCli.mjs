import { resolveFromRoot } from './paths.mjs';
import { runNode } from './processes.mjs';

/** Runs the Expo CLI with no account, telemetry or version check, and returns its exit code. */
export function runExpo(cliArguments, environment) {
  return runNode(resolveFromRoot('node_modules/expo/bin/cli'), cliArguments, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Without a terminal, nobody uses the debugger that the CLI would download.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...environment,
  });
}

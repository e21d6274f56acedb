import { startSuite } from '../emulators/startSuite.mjs';
import { runScript } from './processes.mjs';

// The background process of dev/emulators/keptSuite.mjs. It runs until it receives SIGTERM.
await runScript(async () => {
  try {
    process.send({ suite: await startSuite() });
  } catch (error) {
    process.send({ errorMessage: error.message });
    return 1;
  }
  return new Promise(() => {});
});

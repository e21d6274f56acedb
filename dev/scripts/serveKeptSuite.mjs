import { startSuite } from '../emulators/startSuite.mjs';
import { exitScript, runScript } from './processes.mjs';

// The background process of dev/emulators/keptSuite.mjs. It runs until it receives SIGTERM.
await runScript(async () => {
  // A parent that ends before the suite is ready has recorded nothing by which to stop it.
  const stopSuite = () => exitScript(1);
  process.once('disconnect', stopSuite);
  try {
    process.send({ suite: await startSuite() });
  } catch (error) {
    if (process.connected) process.send({ errorMessage: error.message });
    return 1;
  }
  process.off('disconnect', stopSuite);
  return new Promise(() => {});
});

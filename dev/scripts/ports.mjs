import { randomInt } from 'node:crypto';
import net from 'node:net';

import { LOOPBACK_HOST } from '../emulators/suiteEnvironment.mjs';

// Below the ephemeral range, so that no outgoing connection takes a port before its server binds it.
const MIN_PORT = 12000;
const MAX_PORT = 32000;
const assignedPorts = new Set();

export function isPortFree(port, host = LOOPBACK_HOST) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

async function findFreePort() {
  const port = randomInt(MIN_PORT, MAX_PORT);
  if (assignedPorts.has(port)) return findFreePort();
  assignedPorts.add(port);
  return (await isPortFree(port)) ? port : findFreePort();
}

/** Returns an object with a free loopback port for each of `names`. */
export async function findFreePorts(names) {
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await findFreePort()])));
}

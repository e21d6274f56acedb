import { once } from 'node:events';
import http from 'node:http';

import { LOOPBACK_HOST } from '../../../dev/emulators/suiteEnvironment.mjs';

/**
 * Starts a loopback proxy in front of `targetHost`. `getFault(path)` may return a fault for a request:
 * 'dropRequest' (it is not forwarded) or 'dropResponse' (it is forwarded, and the client's connection is
 * closed). It may be asynchronous, which delays the request.
 */
export async function createProxy(targetHost, getFault) {
  const server = http.createServer(async (request, response) => {
    const fault = await getFault(request.url);
    if (fault === 'dropRequest') {
      response.destroy();
      return;
    }

    const options = { method: request.method, headers: request.headers, agent: false };
    const targetRequest = http.request(`http://${targetHost}${request.url}`, options, (targetResponse) => {
      if (fault === 'dropResponse') {
        targetResponse.resume();
        response.destroy();
        return;
      }
      // A reused connection could close just as the client sends on it.
      response.writeHead(targetResponse.statusCode, { ...targetResponse.headers, connection: 'close' });
      targetResponse.pipe(response);
    });
    targetRequest.on('error', () => response.destroy());
    // Buffered, so that a client that aborts cannot leave half a request in the emulator's queue.
    request.toArray().then(
      (chunks) => targetRequest.end(Buffer.concat(chunks)),
      () => targetRequest.destroy(),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    host: `${LOOPBACK_HOST}:${server.address().port}`,
    closeProxy() {
      server.close();
      server.closeAllConnections();
    },
  };
}

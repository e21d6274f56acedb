import { once } from 'node:events';
import http from 'node:http';

import { chromium } from 'playwright-core';
import serveStatic from 'serve-static';

import { LOOPBACK_HOST } from '../emulators/suiteEnvironment.mjs';
import { runExpo } from '../scripts/expoCli.mjs';
import { resolveFromRoot } from '../scripts/paths.mjs';
import { addCleanup, findCommand } from '../scripts/processes.mjs';

const BUILD_DIRECTORY = resolveFromRoot('dev/dist');
// The seed's snapshot outlives the server's port, so its URLs use a name that the browser maps to it.
const MEDIA_HOST = 'media.localhost';

export const MEDIA_BASE_URL = `http://${MEDIA_HOST}`;

export async function buildWebApp() {
  const exitCode = await runExpo(['export', '--platform', 'web', '--no-minify', '--max-workers', '2', 'dev']);
  if (exitCode !== 0) throw new Error(`The web build failed with exit code ${exitCode}.`);
}

async function startServer() {
  const handlers = [serveStatic(BUILD_DIRECTORY), serveStatic(resolveFromRoot('dev/public'))];
  const server = http.createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const handleRequest = handlers[request.headers.host === MEDIA_HOST ? 1 : 0];
    handleRequest(request, response, () => response.writeHead(404).end());
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${server.address().port}`;
}

/** Serves the web build, and starts a Chromium that can reach nothing but this computer. */
export async function openBrowser() {
  const executablePath = process.env.CHROMIUM_PATH ?? findCommand('chromium');
  if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

  const serverHost = await startServer();
  const browser = await chromium.launch({
    executablePath,
    handleSIGINT: false,
    args: [
      '--disable-gpu',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      `--host-resolver-rules=MAP ${MEDIA_HOST} ${serverHost}, MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  });
  addCleanup(() => browser.close());
  return { browser, appUrl: `http://${serverHost}/` };
}

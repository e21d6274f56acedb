import { readFileSync } from 'node:fs';

import { getDeployedFunctionName } from '../../functions/shared/functionGroup.js';
import { PROJECT_ID } from '../emulators/suiteEnvironment.mjs';
import { resolveFromRoot } from '../scripts/paths.mjs';
import { MEMBERS } from './members.mjs';

const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

function readJpegDimensions(filePath) {
  const bytes = readFileSync(filePath);
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(bytes[offset + 1])) offset += 2 + bytes.readUInt16BE(offset + 2);
  return { width: bytes.readUInt16BE(offset + 7), height: bytes.readUInt16BE(offset + 5) };
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} failed with ${await response.text()}`);
  return response.json();
}

/** Calls the callable `name` as `member`, and returns its result. */
async function callAs({ email, password }, name, data = {}) {
  const { idToken } = await postJson(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=dev-api-key`,
    { email, password, returnSecureToken: true },
  );
  const { result } = await postJson(
    `http://${process.env.MASHQ_FUNCTIONS_EMULATOR_HOST}/${PROJECT_ID}/us-central1/${getDeployedFunctionName(name)}`,
    { data },
    { Authorization: `Bearer ${idToken}` },
  );
  return result;
}

/** Returns the argument of every feature's seed. `mediaBaseUrl` is where dev/public is served. */
export function createSeedContext({ admin, mediaBaseUrl }) {
  const getMediaUrl = (publicPath) => `${mediaBaseUrl}/${publicPath}`;

  function getImage(fileName) {
    const url = getMediaUrl(`images/${fileName}`);
    const dimensions = readJpegDimensions(resolveFromRoot('content/images', fileName));
    return { url, thumbUrl: url, ...dimensions, blurhash: null };
  }

  return { ...admin, nowMs: Date.now(), members: MEMBERS, getImage, getMediaUrl, callAs };
}

import { randomUUID } from 'node:crypto';
import { existsSync, openAsBlob } from 'node:fs';

import { createReleaseBucket } from '../adapters/releaseDependencies.js';
import { CONTENT_TYPE_BY_EXTENSION, getExtension } from '../shared/mediaKinds.js';

// Uploads staff media (voice-overs, videos, slides, covers) and prints each URL for the Firebase console.

const SETTINGS_URL = new URL('../.env', import.meta.url);

function assertUploadable(filePath) {
  if (!existsSync(filePath)) throw new Error(`File ${filePath} does not exist.`);
  if (!CONTENT_TYPE_BY_EXTENSION[getExtension(filePath)]) {
    const extensions = Object.keys(CONTENT_TYPE_BY_EXTENSION).join(', ');
    throw new Error(`The extension must be one of ${extensions}, received ${filePath}`);
  }
}

async function uploadFile(bucket, filePath) {
  const extension = getExtension(filePath);
  const contentType = CONTENT_TYPE_BY_EXTENSION[extension];
  const body = await openAsBlob(filePath);
  const url = `${bucket.staffUrlPrefix}${randomUUID()}.${extension}`;

  const uploadUrl = await bucket.createUploadUrl({ url, contentType, byteCount: body.size });
  const response = await fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': contentType }, body });
  if (!response.ok) throw new Error(`Upload of ${filePath} failed with status ${response.status}.`);
  return url;
}

async function uploadFiles(filePaths) {
  if (filePaths.length === 0) throw new Error('Usage: npm run media:upload -- <file>…');
  filePaths.forEach(assertUploadable);
  if (existsSync(SETTINGS_URL)) process.loadEnvFile(SETTINGS_URL);

  const bucket = createReleaseBucket(process.env);
  for (const filePath of filePaths) console.log(`${filePath}\t${await uploadFile(bucket, filePath)}`);
}

uploadFiles(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});

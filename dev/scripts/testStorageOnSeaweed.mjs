import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { createS3Bucket } from '../../functions/adapters/createS3Bucket.js';
import { LOOPBACK_HOST } from '../emulators/suiteEnvironment.mjs';
import { resolveFromRoot } from './paths.mjs';
import { findFreePorts } from './ports.mjs';
import { addCleanup, findCommand, runNode, runScript, stopProcess } from './processes.mjs';

// Runs `npm run test:storage` against a temporary SeaweedFS server on loopback.

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

async function startSeaweed(directory, { accessKeyId, secretAccessKey }) {
  const identities = [
    {
      name: 'mashq',
      credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }],
      actions: ['Admin', 'Read', 'Write'],
    },
    { name: 'anonymous', actions: ['Read'] },
  ];
  writeFileSync(path.join(directory, 's3.json'), JSON.stringify({ identities }));

  const ports = await findFreePorts(PORT_FLAGS);
  const logDescriptor = openSync(path.join(directory, 'seaweed.log'), 'a');
  const server = spawn(
    'weed',
    [
      'server',
      '-dir=.',
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ],
    { cwd: directory, stdio: ['ignore', logDescriptor, logDescriptor] },
  );
  // Its data is temporary, and a graceful stop takes half a minute.
  addCleanup(() => stopProcess(server, 'SIGKILL'));
  return `http://${LOOPBACK_HOST}:${ports['s3.port']}/mashq-media`;
}

/** SeaweedFS creates a bucket at an administrator's first upload. Returns false while it is starting. */
async function tryUpload(bucket) {
  const body = 'ready';
  const contentType = 'text/plain';
  const url = `${bucket.staffUrlPrefix}ready.txt`;
  const uploadUrl = await bucket.createUploadUrl({ url, contentType, byteCount: body.length });
  return fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': contentType }, body }).then(
    (response) => response.ok,
    () => false,
  );
}

await runScript(async () => {
  if (!findCommand('weed')) throw new Error('SeaweedFS (`weed`) is not on PATH.');
  const directory = mkdtempSync(path.join(os.tmpdir(), 'mashq-seaweed-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));

  const credentials = { accessKeyId: 'mashq', secretAccessKey: randomUUID() };
  const bucketUrl = await startSeaweed(directory, credentials);
  const bucket = createS3Bucket({ bucketUrl, publicUrl: bucketUrl, region: 'us-east-1', ...credentials });
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await tryUpload(bucket))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`SeaweedFS did not start:\n${readFileSync(path.join(directory, 'seaweed.log'))}`);
    }
    await delay(POLL_INTERVAL_MS);
  }

  return runNode(resolveFromRoot('dev/scripts/runStorageTests.mjs'), [bucketUrl], {
    BUCKET_ACCESS_KEY_ID: credentials.accessKeyId,
    BUCKET_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  });
});

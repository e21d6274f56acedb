import { createReleaseBucket } from '../../functions/adapters/releaseDependencies.js';
import { startSuite } from '../emulators/startSuite.mjs';
import { runJest } from './jestCli.mjs';
import { runScript } from './processes.mjs';

// Runs tests/storage against a real S3-compatible bucket that anyone may read.
await runScript(async () => {
  const [bucketUrl] = process.argv.slice(2);
  if (!bucketUrl) {
    throw new Error(
      'Usage: BUCKET_ACCESS_KEY_ID=… BUCKET_SECRET_ACCESS_KEY=… npm run test:storage -- <bucket URL>',
    );
  }
  // The emulators and Jest inherit these.
  process.env.MASHQ_USES_RELEASE_BUCKET = 'true';
  process.env.BUCKET_URL = bucketUrl;
  process.env.BUCKET_PUBLIC_URL ??= bucketUrl;
  process.env.BUCKET_REGION ??= 'us-east-1';
  // Throws for a missing setting, before the emulators start.
  createReleaseBucket(process.env);

  return runJest(['--selectProjects', 'storage', 'storage-server'], [await startSuite()]);
});

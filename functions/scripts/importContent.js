import { fileURLToPath } from 'node:url';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { importContent } from '../content/importContent.js';
import { parseImportOptions } from '../content/parseImportOptions.js';

const CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));

async function runImport(args) {
  const { projectId, mediaBaseUrl, challengeStartDate } = parseImportOptions(args);
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  console.log(`Importing into ${projectId}${emulatorHost ? ` on the emulator at ${emulatorHost}` : ''}`);

  const { createdCount, skippedCount } = await importContent({
    firestore: getFirestore(initializeApp({ projectId })),
    contentDirectory: CONTENT_DIRECTORY,
    mediaBaseUrl,
    challengeStartDate,
  });

  console.log(`Created ${createdCount} documents and skipped ${skippedCount} that already exist.`);
  if (!challengeStartDate) console.log('Challenges were not imported: --challenge-start is not set.');
}

try {
  await runImport(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

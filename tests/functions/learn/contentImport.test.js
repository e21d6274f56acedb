import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { importContent } from '../../../functions/content/importContent.js';
import { createId } from '../../support/core/createId.js';

const MEDIA_BASE_URL = 'https://media.example.com/art';

let projectId;
let app;
let firestore;

// Each test has its own emulator project: imported badges would be granted to the members of other tests.
beforeEach(() => {
  projectId = createId('demo-');
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
});

afterEach(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

function runImport(options) {
  return importContent({
    firestore,
    contentDirectory: path.resolve('content'),
    mediaBaseUrl: MEDIA_BASE_URL,
    ...options,
  });
}

function runImportCommand(args) {
  return promisify(execFile)(process.execPath, ['functions/scripts/importContent.js', ...args], {
    env: process.env,
  });
}

async function getFields(documentPath) {
  return (await firestore.doc(documentPath).get()).data();
}

test('a lesson is stored with its module, order, gate and image URLs', async () => {
  await runImport();

  expect(await getFields('lessons/typography-3')).toEqual({
    moduleId: 'typography',
    order: 3,
    titleAr: 'النقطة وحدةً للقياس',
    titleEn: 'The dot as a unit of measure',
    bodyAr: expect.stringContaining(`src="${MEDIA_BASE_URL}/letter-study.jpg"`),
    bodyEn: expect.stringContaining(`src="${MEDIA_BASE_URL}/letter-study.jpg"`),
    coverUrl: `${MEDIA_BASE_URL}/letter-study.jpg`,
    proOnly: true,
    xp: 20,
  });
});

test('importing again keeps a staff edit', async () => {
  await runImport();
  await firestore.doc('lessons/colour-1').update({ titleEn: 'Edited in the console' });

  await runImport();

  expect(await getFields('lessons/colour-1')).toMatchObject({ titleEn: 'Edited in the console' });
});

test('importing again creates only the missing documents', async () => {
  const firstResult = await runImport();
  await firestore.doc('spaces/colour').delete();

  const secondResult = await runImport();

  expect(secondResult).toEqual({ createdCount: 1, skippedCount: firstResult.createdCount - 1 });
});

test('challenges run for consecutive weeks from the start date', async () => {
  await runImport({ challengeStartDate: new Date('2027-03-07') });

  const { docs } = await firestore.collection('challenges').get();
  const getSortedDates = (field) => docs.map((snapshot) => snapshot.get(field).toDate().toISOString()).sort();
  const expectedDates = ['03-07', '03-14', '03-21', '03-28', '04-04', '04-11', '04-18', '04-25', '05-02'].map(
    (monthAndDay) => `2027-${monthAndDay}T00:00:00.000Z`,
  );
  expect(getSortedDates('opensAt')).toEqual(expectedDates.slice(0, -1));
  expect(getSortedDates('closesAt')).toEqual(expectedDates.slice(1));
});

test('no challenge is imported without a start date', async () => {
  await runImport();

  expect((await firestore.collection('challenges').get()).size).toBe(0);
});

test('the command imports into the project that it is given', async () => {
  await runImportCommand([
    `--project=${projectId}`,
    `--media-base-url=${MEDIA_BASE_URL}`,
    '--challenge-start=2027-03-07',
  ]);

  const challenge = await getFields('challenges/bookshop-logo');
  expect(challenge.opensAt.toDate().toISOString()).toBe('2027-03-07T00:00:00.000Z');
});

test('the command exits with code 1 and names a missing option', async () => {
  await expect(runImportCommand([`--project=${projectId}`])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--media-base-url is required'),
  });
});

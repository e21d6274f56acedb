import path from 'node:path';

import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRulesProject } from './rulesProject.js';
import { ACCESS_MATRIX, CALLERS } from './accessMatrix.js';

const { writeDocuments, getReference, listDocuments } = setUpRulesProject();

const OPERATIONS = {
  get: (uid, document) => getDoc(getReference(uid, document.path)),
  list: (uid, { path: documentPath, filter }) =>
    listDocuments(uid, path.posix.dirname(documentPath), ...(filter ? [filter] : [])),
  update: (uid, document) => updateDoc(getReference(uid, document.path), document.change ?? document.fields),
  delete: (uid, document) => deleteDoc(getReference(uid, document.path)),
  create: (uid, document) => setDoc(getReference(uid, document.path), document.fields),
};

function prepareDocuments(buildDocument, operation) {
  const documents = CALLERS.map((uid) => buildDocument(uid, new Date())).map((document) => ({
    ...document.related,
    [document.path]: operation === 'create' ? null : document.fields,
  }));
  return writeDocuments(Object.assign({}, ...documents));
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function getAllowedCallers(buildDocument, operation) {
  await prepareDocuments(buildDocument, operation);
  const results = await Promise.all(
    CALLERS.map((uid) => isAllowed(OPERATIONS[operation](uid, buildDocument(uid, serverTimestamp())))),
  );
  return CALLERS.filter((_uid, index) => results[index]);
}

test.each(ACCESS_MATRIX)('each operation on $name is allowed to exactly its callers', async (row) => {
  const callersByOperation = {};
  for (const operation of Object.keys(OPERATIONS)) {
    callersByOperation[operation] = await getAllowedCallers(row.buildDocument, operation);
  }

  expect(callersByOperation).toEqual({
    get: [],
    list: [],
    update: [],
    delete: [],
    create: [],
    ...row.allowed,
  });
});

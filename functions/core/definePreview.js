import { isDeepStrictEqual } from 'node:util';

import { FieldPath, getFirestore } from 'firebase-admin/firestore';

import { isGated } from '../shared/entitlement.js';
import { definePagedJob } from './definePagedJob.js';
import { defineWriteTrigger } from './defineTrigger.js';
import { getReference, readDocument, runTransaction } from './documents.js';

const JOB_PAGE_SIZE = 100;

/** Copies the listed fields that `source` has. */
export function pickFields(source, fieldNames) {
  return Object.fromEntries(
    fieldNames.filter((name) => source[name] !== undefined).map((name) => [name, source[name]]),
  );
}

/**
 * Rules cannot hide one field, so members who may not read a document read its preview: the result of
 * `buildPreview(source, transaction)`, stored under the same id. A null result deletes the preview.
 *
 * Export `trigger` from the feature's index. `publishPreview(id)` does the same work on demand.
 */
export function definePreview({ sourceCollection, previewCollection, buildPreview }) {
  function publishPreview(id) {
    return runTransaction(async (transaction) => {
      const previewReference = getReference(previewCollection, id);
      const source = await readDocument(getReference(sourceCollection, id), transaction);
      const preview = source && (await buildPreview(source, transaction));
      const publishedPreview = (await transaction.get(previewReference)).data();

      if (!preview) transaction.delete(previewReference);
      else if (!isDeepStrictEqual(preview, publishedPreview)) transaction.set(previewReference, preview);
    });
  }

  const trigger = defineWriteTrigger({
    document: `${sourceCollection}/{id}`,
    handler: ({ params }) => publishPreview(params.id),
  });

  return { sourceCollection, previewCollection, trigger, publishPreview };
}

/**
 * Republishes every `preview` whose source has `parentField` equal to a parent's id when that parent's
 * gate changes. Export both returned triggers from the feature's index.
 */
export function defineGateSync({ parentCollection, parentField, preview }) {
  const job = definePagedJob({
    collection: `${preview.previewCollection}Jobs`,
    async processPage({ state }) {
      const sourcesQuery = getFirestore()
        .collection(preview.sourceCollection)
        .where(parentField, '==', state.parentId)
        .orderBy(FieldPath.documentId())
        .select()
        .limit(JOB_PAGE_SIZE);
      const { docs } = await (state.lastId ? sourcesQuery.startAfter(state.lastId) : sourcesQuery).get();

      await Promise.all(docs.map((snapshot) => preview.publishPreview(snapshot.id)));
      return docs.length < JOB_PAGE_SIZE ? null : { ...state, lastId: docs.at(-1).id };
    },
  });

  const parentTrigger = defineWriteTrigger({
    document: `${parentCollection}/{parentId}`,
    async handler({ params, before, after }) {
      if (isGated(before) !== isGated(after)) await job.startJob({ parentId: params.parentId });
    },
  });

  return { parentTrigger, jobTrigger: job.trigger };
}

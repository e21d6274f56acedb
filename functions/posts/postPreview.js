import { defineGateSync, definePreview, pickFields } from '../core/definePreview.js';
import { getReference, readDocument } from '../core/documents.js';
import { isGated } from '../shared/entitlement.js';
import { getSearchTokens } from '../shared/searchTokens.js';

const PUBLIC_FIELDS = [
  'spaceId',
  'authorId',
  'kind',
  'title',
  'lang',
  'feedbackTopics',
  'likeCount',
  'commentCount',
  'critiqueCount',
  'mentorCritiqueCount',
  'version',
  'versionCreatedAt',
  'status',
  'createdAt',
  'editedAt',
];
const GATED_FIELDS = ['body', 'imageUrls', 'imageDetails', 'versionNote', 'previousVersions'];

export function buildPostPreview(post, space) {
  const isLocked = isGated(space);
  return {
    ...pickFields(post, isLocked ? PUBLIC_FIELDS : [...PUBLIC_FIELDS, ...GATED_FIELDS]),
    isLocked,
    searchTokens: getSearchTokens(post.title),
  };
}

export const postPreview = definePreview({
  sourceCollection: 'posts',
  previewCollection: 'postPreviews',
  async buildPreview(post, transaction) {
    return buildPostPreview(post, await readDocument(getReference('spaces', post.spaceId), transaction));
  },
});

export const spaceGateSync = defineGateSync({
  parentCollection: 'spaces',
  parentField: 'spaceId',
  preview: postPreview,
});

import { POST_VERSION_MAX_COUNT } from './limits.js';

export const VERSION_NOTE_MAX_LENGTH = 500;

/** Returns every `{ version, imageUrls, imageDetails, note, createdAt }` of `post`, oldest first. */
export function getPostVersions(post) {
  const currentVersion = {
    version: post.version,
    imageUrls: post.imageUrls,
    imageDetails: post.imageDetails,
    note: post.versionNote ?? '',
    createdAt: post.versionCreatedAt ?? post.createdAt,
  };
  return [...(post.previousVersions ?? []), currentVersion];
}

export function findPostVersion(post, versionNumber) {
  return getPostVersions(post).find(({ version }) => version === versionNumber);
}

export function canAddVersion(post) {
  return post.kind === 'work' && post.version < POST_VERSION_MAX_COUNT;
}

/** The first version of a work may have no images, and then there is nothing to compare it by. */
export function getComparableVersions(post) {
  return getPostVersions(post).filter(({ imageUrls }) => imageUrls.length > 0);
}

export { createUploadUrl } from './createUploadUrl.js';
export { deleteMedia } from './deleteMedia.js';
export { deleteReleasedMedia, restartMediaDeletions } from './deleteReleasedMedia.js';

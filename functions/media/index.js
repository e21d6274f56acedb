export { createUploadUrl } from './createUploadUrl.js';
export { deleteMedia } from './deleteMedia.js';
export { deleteReleasedMedia } from './deleteReleasedMedia.js';

import { postPreview, spaceGateSync } from './postPreview.js';

export { countLike } from './countLike.js';
export { createGatedPost } from './createGatedPost.js';
export { deletePost } from './deletePost.js';
export { recordNewPost } from './recordNewPost.js';
export { updatePost } from './updatePost.js';

export const publishPostPreview = postPreview.trigger;
export const syncSpaceGate = spaceGateSync.parentTrigger;
export const republishPostPreviews = spaceGateSync.jobTrigger;

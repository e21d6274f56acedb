export { addPostVersion } from './addPostVersion.js';
export { countComment } from './countComment.js';
export { deletePostComment } from './deletePostComment.js';
export { savePostComment } from './savePostComment.js';
export { setCommentHelpful } from './setCommentHelpful.js';
export { updatePostComment } from './updatePostComment.js';

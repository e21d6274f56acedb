import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { VERSION_PIN_MAX_COUNT } from '../../functions/shared/comments';
import { callFunction } from '../firebase/callFunction';
import { fetchDocument, fetchDocuments, fetchPage } from '../firebase/documents';

function createVersionQuery(firestore, { postId, version }) {
  return query(collection(firestore, 'posts', postId, 'comments'), where('version', '==', version));
}

/** Returns a page of the comments on one version, oldest first, so that a reply never precedes its parent. */
export function fetchCommentsPage(firestore, { postId, version, cursor }) {
  const versionQuery = createVersionQuery(firestore, { postId, version });
  return fetchPage(versionQuery, { orderField: 'createdAt', direction: 'asc', cursor });
}

export function fetchPinnedComments(firestore, { postId, version }) {
  const versionQuery = createVersionQuery(firestore, { postId, version });
  return fetchDocuments(query(versionQuery, orderBy('pin.number'), limit(VERSION_PIN_MAX_COUNT)));
}

/** Returns the comment followed by its parent, if it has one. The list is empty for an unknown id. */
export async function fetchCommentWithParent(firestore, { postId, commentId }) {
  const fetchComment = (id) => fetchDocument(firestore, 'posts', postId, 'comments', id);
  const comment = await fetchComment(commentId);
  const parent = comment?.parentId && (await fetchComment(comment.parentId));
  return [comment, parent].filter(Boolean);
}

export function updateComment(functions, { postId, id }, body) {
  return callFunction(functions, 'updatePostComment', { postId, commentId: id, body });
}

export function deleteComment(functions, { postId, id }) {
  return callFunction(functions, 'deletePostComment', { postId, commentId: id });
}

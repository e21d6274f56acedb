import { createContext, use } from 'react';

export const ThreadContext = createContext(null);

/**
 * Returns what the comments of one post share: `{ canComment, isPostAuthor, lang, replyToComment(comment),
 * showPin(comment), repinComment?(outboxItem) }`. It leaves out the post itself, so that a new like
 * re-renders no comment.
 */
export function useThread() {
  return use(ThreadContext);
}

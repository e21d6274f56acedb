import { buildReport } from '../../../functions/safety/buildReport.js';
import { adminFirestore, findDocuments } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument, createPost } from '../core/factories.js';
import { createMember } from '../core/members.js';

/** Calls createReport as `member`, and returns the report's id. */
export async function sendReport(member, input) {
  const reportId = input.reportId ?? createId('report');
  await member.callFunction('createReport', { reason: 'spam', ...input, reportId });
  return reportId;
}

export function reportPost(member, post, input) {
  return sendReport(member, { targetType: 'post', targetId: post.id, ...input });
}

/** Writes an open report on `post` as createReport would, without hiding the post from anyone. */
export function createPostReport(post, { reason = 'spam', ...fields } = {}) {
  const report = buildReport({ targetType: 'post', targetPath: `posts/${post.id}`, target: post, reason });
  return createDocument('reports', { ...report, createdAt: new Date(), ...fields });
}

/** Returns a new `author`, their `post` and an open `report` on it. */
export async function createReportedPost({ authorFields, ...postFields } = {}) {
  const author = await createMember(authorFields);
  const post = await createPost({ authorId: author.uid, ...postFields });
  return { author, post, report: await createPostReport(post, { reporterId: createId('reporter') }) };
}

export function applyAction(moderator, reportId, action) {
  return moderator.callFunction('applyModerationAction', { reportId, action });
}

export function findReports(targetId) {
  return findDocuments('reports', { targetId });
}

/** The queue is shared and oldest first, so a test that looks at it starts by emptying it. */
export function deleteAllReports() {
  return adminFirestore.recursiveDelete(adminFirestore.collection('reports'));
}

import { alertModerators } from '../../../functions/safety/alertModerators.js';
import { createDeviceToken } from '../../support/server/alerts.js';
import {
  adminFirestore,
  createId,
  createMember,
  createPost,
  findDocuments,
  getDocument,
  getSentPushes,
  waitForDocument,
  waitForTriggers,
} from '../../support/index.js';
import { reportPost } from '../../support/server/safety.js';

let reporter;
let moderator;
let alertPath;

beforeEach(async () => {
  // An earlier test's report would alert the new moderator too.
  await waitForTriggers();
  [reporter, moderator] = await Promise.all([createMember(), createMember({ role: 'moderator' })]);
  alertPath = `alerts/report_${moderator.uid}`;
});

/** Resolves to the report's id once the moderator's alert points at it. */
async function reportNewPost() {
  const reportId = await reportPost(reporter, await createPost({ authorId: createId('author') }));
  await waitForDocument(alertPath, { refId: reportId });
  return reportId;
}

test("a new report raises a moderator's alert", async () => {
  await reportNewPost();

  expect(await getDocument(alertPath)).toMatchObject({
    type: 'moderation',
    variant: 'report',
    read: false,
  });
});

test('a mentor gets no alert', async () => {
  const mentor = await createMember({ role: 'mentor' });

  await reportNewPost();

  expect(await findDocuments('alerts', { userId: mentor.uid })).toEqual([]);
});

test('a second report sends no push while the alert is unread', async () => {
  const token = await createDeviceToken(moderator);

  await reportNewPost();
  await reportNewPost();
  await waitForTriggers();

  expect(getSentPushes(token)).toHaveLength(1);
});

test('a later report raises the alert again once it was read', async () => {
  await reportNewPost();
  await adminFirestore.doc(alertPath).update({ read: true });

  await reportNewPost();

  expect(await getDocument(alertPath)).toMatchObject({ read: false });
});

test('a repeated event does not raise the alert again', async () => {
  const reportId = await reportNewPost();
  await adminFirestore.doc(alertPath).update({ read: true });

  await alertModerators.handler({ params: { reportId } });

  expect(await getDocument(alertPath)).toMatchObject({ read: true });
});

import { createAlert } from '../../support/server/alerts.js';
import { blockMember } from '../../support/server/chat.js';
import {
  adminFirestore,
  createMember,
  getDocument,
  waitForDocument,
  waitForTriggers,
} from '../../support/index.js';
import { sendReport } from '../../support/server/safety.js';

let member;
let peer;

beforeEach(async () => {
  [member, peer] = await Promise.all([createMember(), createMember()]);
});

function unblockMember(blocker, blocked) {
  return adminFirestore.doc(`blocks/${blocker.uid}_${blocked.uid}`).delete();
}

async function getHiddenUserIds({ uid }) {
  await waitForTriggers();
  return (await getDocument(`users/${uid}`)).hiddenUserIds;
}

test('a block hides each member from the other', async () => {
  await blockMember(member, peer);

  expect(await getHiddenUserIds(member)).toEqual([peer.uid]);
  expect(await getHiddenUserIds(peer)).toEqual([member.uid]);
});

test('unblocking shows each member to the other again', async () => {
  await blockMember(member, peer);
  await waitForDocument(`users/${peer.uid}`, { hiddenUserIds: [member.uid] });

  await unblockMember(member, peer);

  expect(await getHiddenUserIds(member)).toEqual([]);
  expect(await getHiddenUserIds(peer)).toEqual([]);
});

test("unblocking leaves the other member's own block in force", async () => {
  await blockMember(member, peer);
  await blockMember(peer, member);

  await unblockMember(member, peer);

  expect(await getHiddenUserIds(member)).toEqual([peer.uid]);
});

test('a block marks only the alerts between the two members as read', async () => {
  const alerts = await Promise.all([
    createAlert(member, { type: 'like', actorId: peer.uid }),
    createAlert(peer, { type: 'like', actorId: member.uid }),
    createAlert(member, { type: 'like', actorId: 'someone-else' }),
  ]);

  await blockMember(member, peer);
  await waitForTriggers();

  const storedAlerts = await Promise.all(alerts.map((alert) => getDocument(`alerts/${alert.id}`)));
  expect(storedAlerts.map((alert) => alert.read)).toEqual([true, true, false]);
});

test('reporting a member hides them from the reporter alone', async () => {
  await sendReport(member, { targetType: 'user', targetId: peer.uid });

  expect(await getHiddenUserIds(member)).toEqual([peer.uid]);
  expect(await getHiddenUserIds(peer)).toEqual([]);
});

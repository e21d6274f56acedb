import { randomUUID } from 'node:crypto';

import { removeMemberFromConversation } from '../../../functions/chat/removeMemberFromConversation.js';
import { GROUP_MEMBER_MAX_COUNT } from '../../../functions/shared/limits.js';
import {
  blockMember,
  buildVoiceContent,
  createGroup,
  createProMembers,
  getConversation,
  getMessages,
  openDirectChat,
  sendMessage,
} from '../../support/server/chat.js';
import {
  adminFirestore,
  createId,
  createMember,
  expectRefusal,
  findDocuments,
  getDeletedFileUrls,
  waitUntil,
} from '../../support/index.js';

let member;
let peer;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
});

describe('openDirectConversation', () => {
  test('both members get the same conversation', async () => {
    expect(await openDirectChat(member, peer)).toBe(await openDirectChat(peer, member));
  });

  test('a free member is refused', async () => {
    await expectRefusal(openDirectChat(await createMember(), peer), 'proRequired');
  });

  test('a conversation with oneself is refused', async () => {
    await expectRefusal(openDirectChat(member, member), 'invalidInput');
  });

  test('a blocked member is refused', async () => {
    await blockMember(peer, member);

    await expectRefusal(openDirectChat(member, peer), 'blocked');
  });

  test('a suspended member cannot be reached', async () => {
    const suspendedMember = await createMember({ status: 'suspended' });

    await expectRefusal(openDirectChat(member, suspendedMember), 'memberUnavailable');
  });
});

describe('createGroupConversation', () => {
  function buildInput(fields) {
    return { conversationId: randomUUID(), title: 'Type club', userIds: [peer.uid], ...fields };
  }

  test('the group holds its creator and each chosen member once', async () => {
    const input = buildInput({ userIds: [peer.uid, peer.uid, member.uid] });

    await member.callFunction('createGroupConversation', input);

    expect(await getConversation(input.conversationId)).toMatchObject({
      type: 'group',
      title: 'Type club',
      memberIds: [member.uid, peer.uid],
    });
  });

  test('repeating a call leaves the group as it is', async () => {
    const input = buildInput();
    await member.callFunction('createGroupConversation', input);
    await sendMessage(member, input.conversationId, 'Welcome');

    await member.callFunction('createGroupConversation', input);

    expect(await getConversation(input.conversationId)).toMatchObject({ lastSequence: 1 });
  });

  test("another group's id is refused", async () => {
    const input = buildInput({ conversationId: await createGroup([peer]) });

    await expectRefusal(member.callFunction('createGroupConversation', input), 'forbidden');
  });

  test('a free member is refused', async () => {
    const freeMember = await createMember();

    await expectRefusal(freeMember.callFunction('createGroupConversation', buildInput()), 'proRequired');
  });

  test('a blank title is refused', async () => {
    const input = buildInput({ title: ' \u200E' });

    await expectRefusal(member.callFunction('createGroupConversation', input), 'invalidInput');
  });
});

describe('addGroupMembers', () => {
  function addPeer(conversationId, caller = member) {
    return caller.callFunction('addGroupMembers', { conversationId, userIds: [peer.uid] });
  }

  test('a new member starts with nothing unread', async () => {
    const conversationId = await createGroup([member]);
    await sendMessage(member, conversationId, 'Earlier');

    await addPeer(conversationId);

    expect(await getConversation(conversationId)).toMatchObject({
      memberIds: [member.uid, peer.uid],
      readSequences: { [peer.uid]: 1 },
    });
  });

  test('a full group is refused', async () => {
    const otherMembers = Array.from({ length: GROUP_MEMBER_MAX_COUNT - 1 }, () => ({ uid: createId() }));

    await expectRefusal(addPeer(await createGroup([member, ...otherMembers])), 'groupFull');
  });

  test('nobody can add themselves', async () => {
    await expectRefusal(addPeer(await createGroup([member]), peer), 'notInConversation');
  });

  test('a member who blocks the caller cannot be added', async () => {
    await blockMember(peer, member);

    await expectRefusal(addPeer(await createGroup([member])), 'blocked');
  });

  test('a direct conversation takes no more members', async () => {
    await expectRefusal(addPeer(await openDirectChat(member, await createMember())), 'forbidden');
  });

  test('a free member is refused', async () => {
    const freeMember = await createMember();

    await expectRefusal(addPeer(await createGroup([freeMember]), freeMember), 'proRequired');
  });
});

describe('leaveGroup', () => {
  test('a member without Pro can leave', async () => {
    const freeMember = await createMember();
    const conversationId = await createGroup([freeMember, peer]);

    await freeMember.callFunction('leaveGroup', { conversationId });

    expect((await getConversation(conversationId)).memberIds).toEqual([peer.uid]);
  });

  test('a group without members is deleted, with its messages and their files', async () => {
    const conversationId = await createGroup([member]);
    const content = buildVoiceContent();
    await sendMessage(member, conversationId, content);

    await member.callFunction('leaveGroup', { conversationId });

    await waitUntil(() => getDeletedFileUrls().includes(content.mediaUrl));
    expect(await getConversation(conversationId)).toBeNull();
    expect(await getMessages(conversationId)).toEqual([]);
  });
});

describe('removeMemberFromConversation', () => {
  test('nothing in a direct conversation names the member once their messages are deleted', async () => {
    const conversationId = await openDirectChat(member, peer);
    const messageId = await sendMessage(member, conversationId, 'Personal');
    await adminFirestore.doc(`conversations/${conversationId}/messages/${messageId}`).delete();

    await removeMemberFromConversation({ conversationId, userId: member.uid });

    expect(JSON.stringify(await getConversation(conversationId))).not.toMatch(
      new RegExp(`${member.uid}|Personal`),
    );
    expect(await findDocuments('directConversations', { conversationId })).toEqual([]);
  });

  test('the remaining member can no longer write', async () => {
    const conversationId = await openDirectChat(member, peer);

    await removeMemberFromConversation({ conversationId, userId: member.uid });

    await expectRefusal(sendMessage(peer, conversationId, 'Hello'), 'memberUnavailable');
  });
});

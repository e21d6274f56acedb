import { MESSAGE_MAX_LENGTH } from '../../../functions/shared/limits.js';
import {
  blockMember,
  buildVoiceContent,
  createGroup,
  createProMembers,
  getConversation,
  getMessages,
  openDirectChat,
  removeMessage,
  sendMessage,
} from '../../support/server/chat.js';
import {
  adminFirestore,
  buildImage,
  createMember,
  expectRefusal,
  getDeletedFileUrls,
  waitUntil,
} from '../../support/index.js';

let sender;
let recipient;
let conversationId;

beforeEach(async () => {
  [sender, recipient] = await createProMembers(2);
  conversationId = await openDirectChat(sender, recipient);
});

function waitForPreviewTexts(expectedTexts) {
  return waitUntil(async () => {
    const { recentMessages } = await getConversation(conversationId);
    expect(recentMessages.map((entry) => entry.preview.text)).toEqual(expectedTexts);
  });
}

describe('createChatMessage', () => {
  test('messages are numbered in the order in which they were sent', async () => {
    await sendMessage(sender, conversationId, 'First');
    await sendMessage(recipient, conversationId, 'Second');

    expect(await getMessages(conversationId)).toMatchObject([
      { sequence: 1, text: 'First', senderId: sender.uid, status: 'sent' },
      { sequence: 2, text: 'Second', senderId: recipient.uid, status: 'sent' },
    ]);
  });

  test('an image is stored with its size and caption', async () => {
    const image = buildImage();

    await sendMessage(sender, conversationId, { type: 'image', image, text: 'Second pass' });

    expect(await getMessages(conversationId)).toMatchObject([
      { mediaUrl: image.url, text: 'Second pass', imageDetails: [{ thumbUrl: image.thumbUrl, width: 1600 }] },
    ]);
  });

  test('repeating a call stores one message', async () => {
    const messageId = await sendMessage(sender, conversationId, 'Once');

    await sendMessage(sender, conversationId, 'Once', messageId);

    expect(await getMessages(conversationId)).toHaveLength(1);
  });

  test("another member's message id is refused", async () => {
    const messageId = await sendMessage(sender, conversationId, 'Mine');

    await expectRefusal(sendMessage(recipient, conversationId, 'Yours', messageId), 'forbidden');
  });

  test.each([
    ['blank text', ' \u200F '],
    ['text over the limit', 'x'.repeat(MESSAGE_MAX_LENGTH + 1)],
    ['a voice note over two minutes', buildVoiceContent({ durationSec: 121 })],
  ])('%s is refused', async (_, content) => {
    await expectRefusal(sendMessage(sender, conversationId, content), 'invalidInput');
  });

  test("a file outside the sender's prefix is refused", async () => {
    const content = buildVoiceContent({ mediaUrl: 'https://media.test/other.m4a' });

    await expectRefusal(sendMessage(sender, conversationId, content), 'foreignMedia');
  });

  test('a member whose Pro has lapsed is refused', async () => {
    await adminFirestore.doc(`users/${sender.uid}`).update({ proUntil: new Date(0) });

    await expectRefusal(sendMessage(sender, conversationId, 'Hello'), 'proRequired');
  });

  test('a member outside the conversation is refused', async () => {
    const outsider = await createMember({ tier: 'pro' });

    await expectRefusal(sendMessage(outsider, conversationId, 'Hello'), 'notInConversation');
  });

  test('a block makes the direct conversation read-only for both members', async () => {
    await blockMember(recipient, sender);

    await expectRefusal(sendMessage(sender, conversationId, 'Hello'), 'blocked');
    await expectRefusal(sendMessage(recipient, conversationId, 'Hello'), 'blocked');
  });

  test('a block leaves a shared group writable', async () => {
    const groupId = await createGroup([sender, recipient]);
    await blockMember(recipient, sender);

    await sendMessage(sender, groupId, 'Hello');

    expect(await getMessages(groupId)).toHaveLength(1);
  });
});

describe('deleteChatMessage', () => {
  test('the preview returns to the previous message', async () => {
    await sendMessage(sender, conversationId, 'Kept');
    const messageId = await sendMessage(sender, conversationId, 'Deleted');

    await sender.callFunction('deleteChatMessage', { conversationId, messageId });

    await waitForPreviewTexts(['Kept']);
  });

  test("a voice note's file is deleted", async () => {
    const content = buildVoiceContent();
    const messageId = await sendMessage(sender, conversationId, content);

    await sender.callFunction('deleteChatMessage', { conversationId, messageId });

    await waitUntil(() => getDeletedFileUrls().includes(content.mediaUrl));
  });

  test('a late retry does not recreate the message', async () => {
    const messageId = await sendMessage(sender, conversationId, 'Deleted');
    await sender.callFunction('deleteChatMessage', { conversationId, messageId });

    await sendMessage(sender, conversationId, 'Deleted', messageId);

    expect(await getMessages(conversationId)).toMatchObject([{ status: 'deleted', text: null }]);
  });

  test("another member's message is refused", async () => {
    const messageId = await sendMessage(sender, conversationId, 'Mine');

    await expectRefusal(
      recipient.callFunction('deleteChatMessage', { conversationId, messageId }),
      'forbidden',
    );
  });
});

test('the text of a message that moderators remove leaves the preview', async () => {
  const messageId = await sendMessage(sender, conversationId, 'Abuse');

  await removeMessage(conversationId, messageId);

  await waitForPreviewTexts([null]);
});

describe('markConversationRead', () => {
  async function markRead(sequence) {
    await recipient.callFunction('markConversationRead', { conversationId, sequence });
    return (await getConversation(conversationId)).readSequences[recipient.uid];
  }

  beforeEach(async () => {
    await sendMessage(sender, conversationId, 'First');
    await sendMessage(sender, conversationId, 'Second');
  });

  test('the read sequence never decreases', async () => {
    await markRead(2);

    expect(await markRead(1)).toBe(2);
  });

  test('the read sequence is capped at the last message', async () => {
    expect(await markRead(99)).toBe(2);
  });
});

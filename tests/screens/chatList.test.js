import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { removeMemberFromConversation } from '../../functions/chat/removeMemberFromConversation';
import { GROUP_MEMBER_MAX_COUNT, PAGE_SIZE } from '../../functions/shared/limits';
import { subscribeToNewestConversations } from '../../services/chat/conversations';
import {
  adminFirestore,
  createId,
  createMember,
  fillField,
  findDocuments,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import {
  blockMember,
  createGroup,
  createProMembers,
  getConversation,
  openDirectChat,
  sendMessage,
} from '../support/chatFactories';
import { waitForMessages } from '../support/chatScreen';

let member;
let peer;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
});

async function renderChatTab(viewer = member) {
  const app = await renderApp({ member: viewer });
  app.openTab('Chat');
  return app;
}

function waitForTabBadge(app, expectedText) {
  return waitFor(() => {
    const badge = within(screen.getByRole('tab', { name: app.t('tabs.Chat') })).queryByText(/^\d+$/);
    expect(badge?.props.children ?? null).toBe(expectedText);
  });
}

async function searchMembers(app, text) {
  await fillField(app.t('chat.searchMembers'), text);
}

describe('conversation list', () => {
  test('a free member sees the locked state, which leads to the paywall', async () => {
    const app = await renderChatTab(await createMember());
    await screen.findByText(app.t('chat.lockedTitle'));

    await pressControl(app.t('states.upgrade'));

    expect(app.getCurrentRoute().name).toBe('Paywall');
  });

  test('a lapsed member can read a conversation and cannot write', async () => {
    await sendMessage(peer, await openDirectChat(member, peer), 'Still here');
    await adminFirestore.doc(`users/${member.uid}`).update({ proUntil: new Date(0) });
    const app = await renderChatTab();

    await pressText('Still here');
    await waitForMessages(app);

    expect(screen.getByText('Still here')).toBeVisible();
    expect(screen.queryByLabelText(app.t('chat.messageLabel'))).toBeNull();
  });

  test('a new message brings its preview and raises the badge', async () => {
    const app = await renderChatTab();
    await screen.findByText(app.t('chat.emptyTitle'));

    await sendMessage(peer, await openDirectChat(peer, member), 'Hello');

    await screen.findByText('Hello');
    await waitForTabBadge(app, '1');
  });

  test('reading a conversation clears its count', async () => {
    await sendMessage(peer, await openDirectChat(peer, member), 'Hello');
    const app = await renderChatTab();
    await waitForTabBadge(app, '1');

    await pressText('Hello');
    await waitForMessages(app);
    app.goBack();

    await waitForTabBadge(app, null);
  });

  test('a muted conversation leaves the badge', async () => {
    await sendMessage(peer, await openDirectChat(peer, member), 'Hello');
    const app = await renderChatTab();
    await waitForTabBadge(app, '1');

    fireEvent(await screen.findByText('Hello'), 'longPress');
    await pressControl(app.t('chat.mute'));

    await waitForTabBadge(app, null);
  });

  test("the tab's listener reads one page, however many conversations there are", async () => {
    await Promise.all(Array.from({ length: 2 * PAGE_SIZE + 1 }, () => createGroup([member])));
    const handlePage = jest.fn();

    const unsubscribe = subscribeToNewestConversations(
      member.firestore,
      member.uid,
      handlePage,
      console.error,
    );
    const [page] = await waitUntil(() => handlePage.mock.lastCall ?? null);
    unsubscribe();

    expect(page.items).toHaveLength(PAGE_SIZE);
  });

  test('older conversations load on scroll', async () => {
    await createGroup([member], 'Oldest');
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createGroup([member])));
    await renderChatTab();

    await waitFor(() => {
      const [firstTitle] = screen.getAllByText(/^Group /);
      fireEvent.scroll(firstTitle, {
        nativeEvent: {
          contentOffset: { x: 0, y: 200 },
          contentSize: { width: 390, height: 2200 },
          layoutMeasurement: { width: 390, height: 2000 },
        },
      });
      screen.getByText('Oldest');
    });
  });

  describe('two unread group messages', () => {
    let app;
    let conversationId;
    let messageIds;

    beforeEach(async () => {
      conversationId = await createGroup([member, peer]);
      await sendMessage(member, conversationId, 'Mine');
      messageIds = [
        await sendMessage(peer, conversationId, 'One'),
        await sendMessage(peer, conversationId, 'Two'),
      ];
      app = await renderChatTab();
      await waitForTabBadge(app, '2');
    });

    test('leave the count and the preview when their sender is blocked', async () => {
      await blockMember(member, peer);

      await waitForTabBadge(app, null);
      await screen.findByText('Mine');
    });

    test("leave the count and the preview when their sender's account is deleted", async () => {
      await Promise.all(
        messageIds.map((id) => adminFirestore.doc(`conversations/${conversationId}/messages/${id}`).delete()),
      );
      await removeMemberFromConversation({ conversationId, userId: peer.uid });

      await waitForTabBadge(app, null);
      await screen.findByText('Mine');
    });
  });
});

describe('new chat', () => {
  test('a name is found without its hamza and taa marbuta, and opens the direct conversation', async () => {
    const suffix = createId('x').slice(0, 11);
    const recipient = await createMember({ displayName: `أسامة ${suffix}` });
    const app = await renderApp({ member, route: ['NewChat'] });

    await searchMembers(app, `اسامه ${suffix}`);
    await pressText(recipient.displayName);
    await waitForMessages(app);

    expect(app.getCurrentRoute().params.conversationId).toBe(await openDirectChat(member, recipient));
  });

  test('mentors are listed before a name is typed', async () => {
    // The list is ordered by XP, so the newest test's mentor comes first.
    const mentor = await createMember({ role: 'mentor', xp: Date.now() });

    await renderApp({ member, route: ['NewChat'] });

    expect(await screen.findByText(mentor.displayName)).toBeVisible();
  });

  test('a blocked member is not found', async () => {
    await blockMember(member, peer);
    const app = await renderApp({ member, route: ['NewChat'] });

    await searchMembers(app, peer.displayName);

    expect(await screen.findByText(app.t('chat.noMembersTitle'))).toBeVisible();
  });

  test("a member's profile opens the direct conversation", async () => {
    const app = await renderApp({ member, route: ['Member', { userId: peer.uid }] });

    await pressControl(app.t('chat.messageMember'));
    await waitForMessages(app);

    expect(app.getCurrentRoute().params.conversationId).toBe(await openDirectChat(peer, member));
  });
});

describe('groups', () => {
  async function selectMember(app, { displayName }) {
    await searchMembers(app, displayName);
    await pressText(displayName);
  }

  test('a group is created with its title and members', async () => {
    const title = createId('Club ');
    const app = await renderApp({ member, route: ['NewGroup'] });

    await fillField(app.t('chat.groupTitle'), title);
    await selectMember(app, peer);
    await pressControl(app.t('chat.createGroup'));
    await waitForMessages(app);

    expect(await findDocuments('conversations', { title })).toMatchObject([
      { memberIds: [member.uid, peer.uid] },
    ]);
  });

  test('a group without members says what is missing', async () => {
    const app = await renderApp({ member, route: ['NewGroup'] });

    await pressControl(app.t('chat.createGroup'));

    expect(await screen.findByText(app.t('chat.selectionEmpty'))).toBeVisible();
  });

  test('an added member joins the group', async () => {
    const conversationId = await createGroup([member]);
    const app = await renderApp({ member, route: ['GroupDetails', { conversationId }] });

    await pressText(app.t('chat.addMembers'));
    await selectMember(app, peer);
    await pressControl(app.t('chat.addToGroup'));

    await waitForDocument(`conversations/${conversationId}`, { memberIds: [member.uid, peer.uid] });
  });

  test('a full group offers no way to add members', async () => {
    const otherMembers = Array.from({ length: GROUP_MEMBER_MAX_COUNT - 1 }, () => ({ uid: createId() }));
    const conversationId = await createGroup([member, ...otherMembers]);

    const app = await renderApp({ member, route: ['GroupDetails', { conversationId }] });

    await screen.findByText(app.t('chat.groupIsFull'));
    expect(screen.queryByText(app.t('chat.addMembers'))).toBeNull();
  });

  test('a blocked member leaves the member list', async () => {
    const conversationId = await createGroup([member, peer]);
    await renderApp({ member, route: ['GroupDetails', { conversationId }] });
    await screen.findByText(peer.displayName);

    await blockMember(peer, member);

    await waitUntil(() => screen.queryByText(peer.displayName) === null);
  });

  test('leaving returns to the list, without the group', async () => {
    const conversationId = await createGroup([member, peer]);
    const app = await renderApp({ member, route: ['GroupDetails', { conversationId }] });

    await pressText(app.t('chat.leave'));
    await screen.findByText(app.t('chat.leaveTitle'));
    await pressControl(app.t('chat.leave'));

    await screen.findByText(app.t('chat.emptyTitle'));
    await waitUntil(async () => (await getConversation(conversationId)).memberIds.length === 1);
  });
});

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { removeMemberFromConversation } from '../../../functions/chat/removeMemberFromConversation';
import { PAGE_SIZE } from '../../../functions/shared/limits';
import { subscribeToNewestConversations } from '../../../services/chat/conversations';
import {
  adminFirestore,
  createMember,
  pressControl,
  pressText,
  renderApp,
  waitUntil,
} from '../../support/app';
import {
  blockMember,
  createGroup,
  createProMembers,
  openDirectChat,
  sendMessage,
} from '../../support/server/chat';
import { findNetworkError, waitForMessages } from '../../support/screens/chat';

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

test("a new message shows as its conversation's preview", async () => {
  const app = await renderChatTab();
  await screen.findByText(app.t('chat.emptyTitle'));

  await sendMessage(peer, await openDirectChat(peer, member), 'Hello');

  expect(await screen.findByText('Hello')).toBeVisible();
});

test('a new message increments the badge', async () => {
  const app = await renderChatTab();
  await screen.findByText(app.t('chat.emptyTitle'));

  await sendMessage(peer, await openDirectChat(peer, member), 'Hello');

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

test('the badge excludes a muted conversation', async () => {
  await sendMessage(peer, await openDirectChat(peer, member), 'Hello');
  const app = await renderChatTab();
  await waitForTabBadge(app, '1');

  fireEvent(await screen.findByText('Hello'), 'longPress');
  await pressControl(app.t('chat.mute'));

  await waitForTabBadge(app, null);
});

test('Mute reports the missing connection while offline', async () => {
  await sendMessage(peer, await openDirectChat(peer, member), 'Hello');
  const app = await renderChatTab();
  await screen.findByText('Hello');
  await app.goOffline();

  fireEvent(screen.getByText('Hello'), 'longPress');
  await pressControl(app.t('chat.mute'));

  expect(await findNetworkError(app)).toBeVisible();
});

test("the tab's listener reads one page, however many conversations there are", async () => {
  await Promise.all(Array.from({ length: 2 * PAGE_SIZE + 1 }, () => createGroup([member])));
  const handlePage = jest.fn();

  const unsubscribe = subscribeToNewestConversations(member.firestore, member.uid, handlePage, console.error);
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

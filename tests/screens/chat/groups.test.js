import { screen } from '@testing-library/react-native';

import { GROUP_MEMBER_MAX_COUNT } from '../../../functions/shared/limits';
import {
  createId,
  fillField,
  findDocuments,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../../support/app';
import { blockMember, createGroup, createProMembers, getConversation } from '../../support/server/chat';
import { findNetworkError, waitForMessages } from '../../support/screens/chat';

let member;
let peer;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
});

async function selectMember(app, { displayName }) {
  await fillField(app.t('chat.searchMembers'), displayName);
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

test('leaving reports the missing connection while offline', async () => {
  const conversationId = await createGroup([member, peer]);
  const app = await renderApp({ member, route: ['GroupDetails', { conversationId }] });
  await screen.findByText(peer.displayName);
  await app.goOffline();

  await pressText(app.t('chat.leave'));
  await screen.findByText(app.t('chat.leaveTitle'));
  await pressControl(app.t('chat.leave'));

  expect(await findNetworkError(app)).toBeVisible();
});

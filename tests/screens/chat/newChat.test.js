import { screen } from '@testing-library/react-native';

import { createId, createMember, fillField, pressControl, pressText, renderApp } from '../../support/app';
import { blockMember, createProMembers, openDirectChat } from '../../support/server/chat';
import { waitForMessages } from '../../support/screens/chat';

let member;
let peer;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
});

test('a name is found without its hamza and taa marbuta', async () => {
  const suffix = createId('x').slice(0, 11);
  const recipient = await createMember({ displayName: `أسامة ${suffix}` });
  const app = await renderApp({ member, route: ['NewChat'] });

  await fillField(app.t('chat.searchMembers'), `اسامه ${suffix}`);

  expect(await screen.findByText(recipient.displayName)).toBeVisible();
});

test('a search result opens the direct conversation', async () => {
  const app = await renderApp({ member, route: ['NewChat'] });
  await fillField(app.t('chat.searchMembers'), peer.displayName);

  await pressText(peer.displayName);
  await waitForMessages(app);

  expect(app.getCurrentRoute().params.conversationId).toBe(await openDirectChat(member, peer));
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

  await fillField(app.t('chat.searchMembers'), peer.displayName);

  expect(await screen.findByText(app.t('chat.noMembersTitle'))).toBeVisible();
});

test("a member's profile opens the direct conversation", async () => {
  const app = await renderApp({ member, route: ['Member', { userId: peer.uid }] });

  await pressControl(app.t('chat.messageMember'));
  await waitForMessages(app);

  expect(app.getCurrentRoute().params.conversationId).toBe(await openDirectChat(peer, member));
});

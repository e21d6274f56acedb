import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDocument,
  createMember,
  createPost,
  getDocument,
  pressControl,
  renderApp,
  waitForDocument,
} from '../../support/app';
import { blockMember, createGroup, createProMembers, sendMessage } from '../../support/server/chat';
import { findReports, sendReport } from '../../support/server/safety';
import { confirmBlock, findHiddenPostNotice, openPostMenu } from '../../support/screens/safety';

let member;
let peer;
let post;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
  post = await createPost({ authorId: peer.uid });
});

describe('a block', () => {
  test('holds offline, on cached content, and after a restart', async () => {
    const app = await openPostMenu({ member, post, author: peer });
    await app.goOffline();
    await confirmBlock(app, peer);

    await app.restartApp();
    app.navigateTo('PostDetail', { postId: post.id });

    expect(await findHiddenPostNotice(app)).toBeVisible();
  });

  test("hides the blocker's post on the blocked member's open screen", async () => {
    const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
    await screen.findByText(post.body);

    await blockMember(peer, member);

    expect(await findHiddenPostNotice(app)).toBeVisible();
  });

  test("hides the blocked member's post in the saved items", async () => {
    const otherPost = await createPost({ authorId: (await createMember()).uid });
    for (const { id: postId } of [post, otherPost]) {
      await createDocument('saves', {
        id: `${member.uid}_${postId}`,
        userId: member.uid,
        postId,
        createdAt: new Date(),
      });
    }
    await waitForDocument(`postPreviews/${otherPost.id}`);
    const app = await renderApp({ member });
    app.openTab('Profile');
    await pressControl(app.t('profile.saved'), 'tab');
    await screen.findByLabelText(new RegExp(post.title));

    await blockMember(member, peer);

    await waitFor(() => expect(Boolean(screen.queryByLabelText(new RegExp(post.title)))).toBe(false));
    expect(screen.getByLabelText(new RegExp(otherPost.title))).toBeVisible();
  });

  test("hides the other member in a shared group's messages and member list", async () => {
    const bystander = await createMember({ tier: 'pro' });
    const conversationId = await createGroup([member, peer, bystander]);
    await sendMessage(bystander, conversationId, 'From a bystander');
    await sendMessage(peer, conversationId, 'From the blocked member');
    const app = await renderApp({ member, route: ['Conversation', { conversationId }] });
    await screen.findByText('From the blocked member');

    await blockMember(peer, member);

    await waitFor(() => expect(Boolean(screen.queryByText('From the blocked member'))).toBe(false));
    app.navigateTo('GroupDetails', { conversationId });
    await screen.findByLabelText(app.t('chat.memberOptions', { name: bystander.displayName }));
    expect(screen.queryByText(peer.displayName)).toBeNull();
  });

  test("is not offered on the member's own post, and neither is a report", async () => {
    const app = await renderApp({ member: peer, route: ['PostDetail', { postId: post.id }] });

    await pressControl(app.t('comments.post.menu'));

    await screen.findByText(app.t('posts.menu.delete'));
    expect(screen.queryByText(app.t('safety.block.action', { name: peer.displayName }))).toBeNull();
    expect(screen.queryByText(app.t('safety.report.action.post'))).toBeNull();
  });
});

describe('Blocked members', () => {
  test("unblocking empties the list and shows the member's post again", async () => {
    await blockMember(member, peer);
    const app = await renderApp({ member, route: ['BlockedUsers'] });

    await pressControl(app.t('safety.unblock.action', { name: peer.displayName }));
    await screen.findByText(app.t('safety.unblock.message'));
    fireEvent.press(screen.getByLabelText(app.t('safety.unblock.confirm')));

    await screen.findByText(app.t('safety.blockedUsers.emptyTitle'));
    app.navigateTo('PostDetail', { postId: post.id });
    expect(await screen.findByText(post.body)).toBeVisible();
    expect(await getDocument(`blocks/${member.uid}_${peer.uid}`)).toBeNull();
  });

  test('a reported member can be shown again, and the report stays open', async () => {
    await sendReport(member, { targetType: 'user', targetId: peer.uid });
    await waitForDocument(`users/${member.uid}`, { hiddenUserIds: [peer.uid] });
    const app = await renderApp({ member, route: ['BlockedUsers'] });

    await pressControl(app.t('safety.blockedUsers.unhideLabel', { name: peer.displayName }));

    app.navigateTo('PostDetail', { postId: post.id });
    expect(await screen.findByText(post.body)).toBeVisible();
    expect(await findReports(peer.uid)).toMatchObject([{ state: 'open' }]);
  });

  test('does not list who blocks the member', async () => {
    await blockMember(peer, member);
    await waitForDocument(`users/${member.uid}`, { hiddenUserIds: [peer.uid] });

    const app = await renderApp({ member, route: ['BlockedUsers'] });

    expect(await screen.findByText(app.t('safety.blockedUsers.emptyTitle'))).toBeVisible();
  });
});

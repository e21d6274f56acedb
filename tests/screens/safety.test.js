import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REPORT_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import {
  adminFirestore,
  createDocument,
  createMember,
  createPost,
  getDocument,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
} from '../support/app';
import { blockMember, createGroup, createProMembers, sendMessage } from '../support/chatFactories';
import { findReports, sendReport } from '../support/safety';
import { chooseReportReason, confirmBlock, submitReport } from '../support/safetyScreens';

let member;
let peer;
let post;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
  post = await createPost({ authorId: peer.uid });
});

async function openPostMenu() {
  const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
  await screen.findByText(peer.displayName);
  await pressControl(app.t('comments.post.menu'));
  return app;
}

function findHiddenNotice({ t }) {
  return screen.findByText(t('comments.post.unavailable.hidden'));
}

async function waitForReports() {
  await waitFor(async () => expect(await findReports(post.id)).not.toEqual([]));
  return findReports(post.id);
}

describe('the report sheet', () => {
  async function openNoteStep() {
    const app = await openPostMenu();
    await chooseReportReason(app, { targetType: 'post' });
    return app;
  }

  function typeNote({ t }, note) {
    fireEvent.changeText(screen.getByLabelText(t('safety.report.noteLabel')), note);
  }

  test('sends the reason that was chosen last', async () => {
    const app = await openNoteStep();

    await pressControl(app.t('safety.report.changeReason'));
    await pressText(app.t('safety.reasons.abuse'));
    await pressControl(app.t('safety.report.submit'));

    expect(await waitForReports()).toMatchObject([{ reason: 'abuse' }]);
  });

  test('says when the note is too long', async () => {
    const app = await openNoteStep();

    typeNote(app, 'x'.repeat(REPORT_NOTE_MAX_LENGTH + 1));

    expect(await screen.findByText(app.t('safety.report.noteTooLong'))).toBeVisible();
  });

  test('keeps the note when it is closed by accident', async () => {
    const app = await openNoteStep();
    typeNote(app, 'Half a thought');

    await pressControl(app.t('common.close'));
    await pressControl(app.t('comments.post.menu'));
    await chooseReportReason(app, { targetType: 'post' });

    expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
  });

  test('can block the author too', async () => {
    const app = await openNoteStep();

    await pressText(app.t('safety.report.alsoBlock', { name: peer.displayName }));
    await pressControl(app.t('safety.report.submit'));

    await waitFor(async () => expect(await getDocument(`blocks/${member.uid}_${peer.uid}`)).not.toBeNull());
  });
});

describe('a reported post', () => {
  test('is hidden offline and after a restart, and its report goes out on reconnecting', async () => {
    const app = await openPostMenu();
    await app.goOffline();
    await submitReport(app, { targetType: 'post', note: 'Sent later' });
    await findHiddenNotice(app);

    await app.restartApp();
    app.navigateTo('PostDetail', { postId: post.id });
    await findHiddenNotice(app);
    await app.goOnline();

    expect(await waitForReports()).toMatchObject([{ reporterId: member.uid, note: 'Sent later' }]);
  });

  test("is hidden on the reporter's other phone", async () => {
    await sendReport(member, { targetType: 'post', targetId: post.id });

    const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });

    expect(await findHiddenNotice(app)).toBeVisible();
  });
});

test('a reported message leaves the conversation, and the others stay', async () => {
  const conversationId = await createGroup([member, peer]);
  await sendMessage(peer, conversationId, 'A greeting');
  await sendMessage(peer, conversationId, 'An insult');
  const app = await renderApp({ member, route: ['Conversation', { conversationId }] });

  fireEvent(await screen.findByText('An insult'), 'longPress');
  await submitReport(app, { targetType: 'message' });

  expect(screen.queryByText('An insult')).toBeNull();
  expect(screen.getByText('A greeting')).toBeVisible();
});

describe('a block', () => {
  test('holds offline, on cached content, and after a restart', async () => {
    const app = await openPostMenu();
    await app.goOffline();
    await confirmBlock(app, peer);

    await app.restartApp();
    app.navigateTo('PostDetail', { postId: post.id });

    expect(await findHiddenNotice(app)).toBeVisible();
  });

  test("takes the blocker's post from the blocked member's open screen", async () => {
    const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
    await screen.findByText(post.body);

    await blockMember(peer, member);

    expect(await findHiddenNotice(app)).toBeVisible();
  });

  test('takes their post out of the saved items', async () => {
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

  test("takes them out of a shared group's messages and member list", async () => {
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

describe('the suspension notice', () => {
  function setUserFields(fields) {
    return adminFirestore.doc(`users/${member.uid}`).update(fields);
  }

  test('replaces the open screen at once, and gives the reason', async () => {
    const { t } = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
    await screen.findByText(post.body);

    await setUserFields({ status: 'suspended', suspensionReason: 'abuse' });

    expect(
      await screen.findByText(t('safety.suspension.reason', { reason: t('safety.reasons.abuse') })),
    ).toBeVisible();
    expect(screen.queryByText(post.body, { includeHiddenElements: true })).toBeNull();
  });

  test('lets the member sign out', async () => {
    await setUserFields({ status: 'suspended' });
    const { t } = await renderApp({ member });

    await pressControl(t('accounts.signOut.action'));

    expect(await screen.findByText(t('accounts.signIn.forgotPassword'))).toBeVisible();
  });

  test('gives way to the app when the member is reinstated', async () => {
    await setUserFields({ status: 'suspended' });
    const { t } = await renderApp({ member });
    await screen.findByText(t('safety.suspension.title'));

    await setUserFields({ status: 'active' });

    expect(await screen.findByText(t('tabs.Home'))).toBeVisible();
  });
});

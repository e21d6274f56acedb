import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REPORT_NOTE_MAX_LENGTH } from '../../../functions/shared/limits';
import { createPost, getDocument, pressControl, pressText, renderApp } from '../../support/app';
import { createGroup, createProMembers, sendMessage } from '../../support/server/chat';
import { findReports, sendReport } from '../../support/server/safety';
import {
  chooseReportReason,
  findHiddenPostNotice,
  openPostMenu,
  submitReport,
} from '../../support/screens/safety';

let member;
let peer;
let post;

beforeEach(async () => {
  [member, peer] = await createProMembers(2);
  post = await createPost({ authorId: peer.uid });
});

async function waitForReports() {
  await waitFor(async () => expect(await findReports(post.id)).not.toEqual([]));
  return findReports(post.id);
}

describe('the report sheet', () => {
  async function openNoteStep() {
    const app = await openPostMenu({ member, post, author: peer });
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
  async function reportOfflineAndRestart() {
    const app = await openPostMenu({ member, post, author: peer });
    await app.goOffline();
    await submitReport(app, { targetType: 'post', note: 'Sent later' });
    await findHiddenPostNotice(app);
    await app.restartApp();
    return app;
  }

  test('stays hidden offline after a restart', async () => {
    const app = await reportOfflineAndRestart();

    app.navigateTo('PostDetail', { postId: post.id });

    expect(await findHiddenPostNotice(app)).toBeVisible();
  });

  test('has its offline report sent on reconnecting', async () => {
    const app = await reportOfflineAndRestart();

    await app.goOnline();

    expect(await waitForReports()).toMatchObject([{ reporterId: member.uid, note: 'Sent later' }]);
  });

  test("is hidden on the reporter's other phone", async () => {
    await sendReport(member, { targetType: 'post', targetId: post.id });

    const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });

    expect(await findHiddenPostNotice(app)).toBeVisible();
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

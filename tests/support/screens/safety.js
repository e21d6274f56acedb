import { screen } from '@testing-library/react-native';

import { fillField, pressControl, pressText, renderApp } from '../app';

/** Opens `post` as `member`, and its menu once the name of its `author` has loaded. */
export async function openPostMenu({ member, post, author }) {
  const app = await renderApp({ member, route: ['PostDetail', { postId: post.id }] });
  await screen.findByText(author.displayName);
  await pressControl(app.t('comments.post.menu'));
  return app;
}

export function findHiddenPostNotice({ t }) {
  return screen.findByText(t('comments.post.unavailable.hidden'));
}

/** Blocks `peer` from the open menu. */
export async function confirmBlock({ t }, peer) {
  await pressControl(t('safety.block.action', { name: peer.displayName }));
  await pressControl(t('safety.block.confirm'));
  await screen.findByText(t('safety.block.done', { name: peer.displayName }));
}

/** Goes from the open menu to the note step of the report sheet. */
export async function chooseReportReason({ t }, { targetType, reason = 'spam' }) {
  await pressControl(t(`safety.report.action.${targetType}`));
  await pressText(t(`safety.reasons.${reason}`));
}

/** Reports from the open menu, and waits for the sheet to accept it. */
export async function submitReport({ t }, { note = '', ...choice }) {
  await chooseReportReason({ t }, choice);
  await fillField(t('safety.report.noteLabel'), note);
  await pressControl(t('safety.report.submit'));
  await screen.findByText(t('safety.report.done'));
}

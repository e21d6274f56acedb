import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Blocks `peer` from the open menu. */
export async function confirmBlock({ t }, peer) {
  await pressButton(t('safety.block.action', { name: peer.displayName }));
  await pressButton(t('safety.block.confirm'));
  await screen.findByText(t('safety.block.done', { name: peer.displayName }));
}

/** Goes from the open menu to the note step of the report sheet. */
export async function chooseReportReason({ t }, { targetType, reason = 'spam' }) {
  await pressButton(t(`safety.report.action.${targetType}`));
  fireEvent.press(await screen.findByText(t(`safety.reasons.${reason}`)));
}

/** Reports from the open menu, and waits for the sheet to accept it. */
export async function submitReport({ t }, { note = '', ...choice }) {
  await chooseReportReason({ t }, choice);
  fireEvent.changeText(screen.getByLabelText(t('safety.report.noteLabel')), note);
  await pressButton(t('safety.report.submit'));
  await screen.findByText(t('safety.report.done'));
}

import { fireEvent } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { purgeCache, waitUntil } from '../support/app';
import { getMessages } from '../support/server/chat';
import {
  createDirectChat,
  findPlayButton,
  recordVoiceNote,
  renderConversation,
} from '../support/screens/chat';
import { getAudioPlayer } from '../support/fakes/expoAudio';

test('a 10 s voice note recorded in airplane mode sends on reconnect and plays for the recipient', async () => {
  const { member, peer, conversationId } = await createDirectChat();
  const senderApp = await renderConversation({ member, conversationId });
  await senderApp.goOffline();
  await recordVoiceNote(senderApp, 10);
  await findPlayButton(senderApp, '0:10');
  purgeCache();

  await senderApp.goOnline();
  await waitUntil(async () => (await getMessages(conversationId)).length === 1);

  const recipientApp = await renderConversation({ member: peer, conversationId });
  fireEvent.press(await findPlayButton(recipientApp, '0:10'));
  await waitUntil(() => getAudioPlayer()?.playing ?? false);
  expect(String(new File(getAudioPlayer().source.uri).bytesSync())).toBe('10000 ms of sound');
});

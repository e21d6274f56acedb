import { pressText, renderApp } from '../../support/app';
import { buildMessageTexts } from '../../support/server/chat';
import {
  appendPeerMessages,
  createDirectChat,
  INCOMING_MESSAGE_CASES,
  loadEarlierMessagesUntil,
  receiveAndReadMessage,
  typeMessage,
  waitForReadMark,
} from '../../support/screens/chat';
import { countRenders } from '../../support/screens/countRenders';

const MESSAGE_COUNT = 50;

let app;
let chat;

beforeEach(async () => {
  chat = await createDirectChat();
  await appendPeerMessages(chat, MESSAGE_COUNT);
  app = await renderApp({ member: chat.member });
  app.openTab('Chat');
  await pressText(`Message ${MESSAGE_COUNT}`);
  await loadEarlierMessagesUntil(app, buildMessageTexts(1, MESSAGE_COUNT));
  await waitForReadMark(chat);
});

test('the first keystroke, which also shows the Send button, costs at most 20 renders', async () => {
  expect(await countRenders(() => typeMessage(app, 'H'))).toBeLessThanOrEqual(20);
});

test.each(INCOMING_MESSAGE_CASES)(
  'an incoming %s costs at most 60 renders, its read mark included',
  async (_, buildContent) => {
    expect(await countRenders(() => receiveAndReadMessage(chat, buildContent()))).toBeLessThanOrEqual(60);
  },
);

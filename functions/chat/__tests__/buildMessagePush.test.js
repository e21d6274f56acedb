import { buildMessagePush } from '../buildMessagePush.js';

const sender = { displayName: 'Omar' };

test("a voice note is named in the recipient's language", () => {
  const push = buildMessagePush({
    conversation: { type: 'direct' },
    message: { type: 'voice', text: null },
    sender,
    locale: 'ar',
  });

  expect(push).toEqual({ title: 'Omar', body: 'رسالة صوتية' });
});

test("a group's push has its title and the sender's isolated name", () => {
  const push = buildMessagePush({
    conversation: { type: 'group', title: 'نادي الحروف' },
    message: { type: 'text', text: 'مرحبًا' },
    sender,
    locale: 'ar',
  });

  expect(push).toEqual({ title: 'نادي الحروف', body: '\u2068Omar\u2069: مرحبًا' });
});

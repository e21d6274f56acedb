import { RECENT_MESSAGE_MAX_COUNT, toRecentMessage, trimRecentMessages } from '../recentMessages.js';

/** `senderIds` is oldest first; the result is newest first. */
function buildEntries(senderIds) {
  return senderIds
    .map((senderId, index) =>
      toRecentMessage({ id: `m${index + 1}`, senderId, sequence: index + 1, type: 'text', text: 'Hello' }),
    )
    .reverse();
}

test('a preview is one short line', () => {
  const { preview } = toRecentMessage({ type: 'text', text: `First\n\nsecond ${'x'.repeat(4000)}` });

  expect(preview.text).toMatch(/^First second x{86}…$/);
});

test('messages that every member has read are dropped, except the previews', () => {
  const entries = trimRecentMessages(buildEntries(Array(10).fill('omar')), { omar: 10, huda: 10 });

  expect(entries.map((entry) => entry.sequence)).toEqual([10, 9, 8]);
});

test('a message that one member has not read stays, without its preview', () => {
  const entries = trimRecentMessages(buildEntries(Array(10).fill('omar')), { omar: 10, huda: 6 });

  expect(entries.at(-1)).toEqual({ id: 'm7', senderId: 'omar', sequence: 7 });
});

test("many messages from one sender leave another sender's preview in place", () => {
  const entries = trimRecentMessages(buildEntries(['huda', ...Array(20).fill('omar')]), { noor: 21 });

  expect(entries.at(-1)).toMatchObject({ senderId: 'huda', preview: { text: 'Hello' } });
});

test('the list is bounded however many messages are unread', () => {
  const entries = trimRecentMessages(buildEntries(Array(500).fill('omar')), { huda: 0 });

  expect(entries).toHaveLength(RECENT_MESSAGE_MAX_COUNT);
});

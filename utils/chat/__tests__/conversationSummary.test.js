import { summarizeConversation } from '../conversationSummary';

function buildEntry(sequence, senderId, status = 'sent') {
  return { id: `m${sequence}`, senderId, sequence, status, preview: { createdAt: sequence } };
}

function buildSummary(recentMessages, options) {
  const conversation = { createdAt: 0, readSequences: { sara: 1 }, recentMessages };
  return summarizeConversation(conversation, { uid: 'sara', isHidden: () => false, ...options });
}

const ENTRIES = [buildEntry(4, 'omar'), buildEntry(3, 'sara'), buildEntry(2, 'huda'), buildEntry(1, 'huda')];

test("only other members' messages after the read sequence are unread", () => {
  expect(buildSummary(ENTRIES).unreadCount).toBe(2);
});

test('a read sequence that has not reached the server counts', () => {
  expect(buildSummary(ENTRIES, { localReadSequence: 4 }).unreadCount).toBe(0);
});

test('a reported message leaves the count, the preview and the time', () => {
  expect(buildSummary(ENTRIES, { isHidden: ({ targetId }) => targetId === 'm4' })).toMatchObject({
    unreadCount: 1,
    lastMessage: { senderId: 'sara' },
    activityAt: 3,
  });
});

test('a removed message is not unread', () => {
  expect(buildSummary([buildEntry(2, 'omar', 'removed')]).unreadCount).toBe(0);
});

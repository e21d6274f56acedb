import { buildMessageRows } from '../messageRows';

function buildMessage(senderId, localTime) {
  return { id: localTime, senderId, createdAt: new Date(localTime).getTime() };
}

const MESSAGES = [
  buildMessage('omar', '2027-03-01T23:58'),
  buildMessage('omar', '2027-03-02T00:01'),
  buildMessage('omar', '2027-03-02T00:02'),
  buildMessage('huda', '2027-03-02T00:03'),
  buildMessage('huda', '2027-03-02T09:00'),
];

test('a new day and a long gap each get a separator', () => {
  expect(buildMessageRows(MESSAGES).map((row) => row.separator)).toEqual(['day', 'day', null, null, 'time']);
});

test('a run starts with another sender or a separator', () => {
  expect(buildMessageRows(MESSAGES).map((row) => row.startsRun)).toEqual([true, true, false, true, true]);
});

test('a new message leaves the earlier rows as they are', () => {
  const [firstRow] = buildMessageRows(MESSAGES.slice(0, -1));

  expect(buildMessageRows(MESSAGES)[0]).toBe(firstRow);
});

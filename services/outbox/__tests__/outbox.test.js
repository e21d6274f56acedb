import { onlineManager } from '@tanstack/react-query';

import { MINUTE_MS } from '../../../functions/shared/time';
import { createRefusal } from '../../firebase/errors';
import { KEY_PREFIX, NETWORK_ERROR, createOutboxHarness } from './outboxHarness';

const IMAGE = { kind: 'image', fileName: 'a.webp', thumbFileName: 'a-thumb.webp', width: 4, height: 3 };

let sendItem;
let harness;
let outbox;

const enqueueMessage = (id, fields) =>
  outbox.enqueueItem({ id, type: 'message', targetKey: 'chat', ...fields });
const enqueueLike = (id, isLiked) =>
  outbox.enqueueItem({ id, type: 'like', targetKey: 'post', payload: isLiked });
const getSentIds = () => sendItem.mock.calls.map(([{ id }]) => id);
const getStatuses = () => outbox.store.getState().items.map((item) => item.status);
const advanceTime = (durationMs = 10 * MINUTE_MS) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  sendItem = jest.fn(async () => {});
  harness = createOutboxHarness({ sendItem });
  outbox = await harness.openOutbox();
});

afterEach(() => {
  harness.stopOutbox();
  jest.useRealTimers();
});

test('a delivered item leaves the storage', async () => {
  await enqueueMessage('m1');
  await advanceTime();

  expect(await harness.storage.getAllKeys()).toEqual([]);
});

test('an item queued offline is sent once after a restart and a reconnect', async () => {
  onlineManager.setOnline(false);
  await enqueueMessage('m1');
  outbox = await harness.openOutbox();

  onlineManager.setOnline(true);
  await advanceTime();

  expect(getSentIds()).toEqual(['m1']);
});

test('queuing one id three times sends one item', async () => {
  await Promise.all([enqueueMessage('m1'), enqueueMessage('m1'), enqueueMessage('m1')]);
  await advanceTime();

  expect(getSentIds()).toEqual(['m1']);
});

test('an item fails after three attempts while online', async () => {
  sendItem.mockRejectedValue(NETWORK_ERROR);

  await enqueueMessage('m1');
  await advanceTime();

  expect({ attemptCount: sendItem.mock.calls.length, statuses: getStatuses() }).toEqual({
    attemptCount: 3,
    statuses: ['failed'],
  });
});

test('an attempt that never settles times out', async () => {
  sendItem.mockImplementation(() => new Promise(() => {}));

  await enqueueMessage('m1');
  await advanceTime();

  expect(getStatuses()).toEqual(['failed']);
});

test('attempts cut off by going offline do not count', async () => {
  sendItem.mockImplementation(async () => {
    onlineManager.setOnline(false);
    throw NETWORK_ERROR;
  });

  await enqueueMessage('m1');
  for (let reconnectCount = 0; reconnectCount < 5; reconnectCount += 1) {
    await advanceTime();
    onlineManager.setOnline(true);
  }

  expect(getStatuses()).toEqual(['pending']);
});

test('retrying the last failed item sends the earlier ones first', async () => {
  sendItem.mockRejectedValue(NETWORK_ERROR);
  await enqueueMessage('m1');
  await enqueueMessage('m2');
  await advanceTime();
  sendItem.mockReset().mockResolvedValue();

  outbox.retryItem('m2');
  await advanceTime();

  expect(getSentIds()).toEqual(['m1', 'm2']);
});

test('a refused item keeps its payload and its reason', async () => {
  sendItem.mockRejectedValue(createRefusal('blocked', 'a block exists'));

  await enqueueMessage('m1', { payload: { text: 'مرحبًا' } });
  await advanceTime();

  expect(outbox.store.getState().items).toMatchObject([
    { status: 'refused', reason: 'blocked', payload: { text: 'مرحبًا' } },
  ]);
});

test('a refused item is not retried and does not hold up the next one', async () => {
  sendItem.mockRejectedValueOnce(createRefusal('invalidInput', 'text is too long'));

  await enqueueMessage('m1');
  await enqueueMessage('m2');
  await advanceTime();

  expect(getSentIds()).toEqual(['m1', 'm2']);
});

test('a toggle keeps only its last state', async () => {
  onlineManager.setOnline(false);
  await enqueueLike('l1', true);
  await enqueueLike('l2', false);

  onlineManager.setOnline(true);
  await advanceTime();

  expect(getSentIds()).toEqual(['l2']);
});

test('a background item keeps retrying beyond three attempts', async () => {
  sendItem.mockRejectedValue(NETWORK_ERROR);

  await enqueueLike('l1', true);
  await advanceTime();

  expect(getStatuses()).toEqual(['pending']);
});

test('the handler receives uploaded URLs in place of file names', async () => {
  await enqueueMessage('m1', { attachments: [IMAGE] });
  await advanceTime();

  expect(sendItem.mock.calls[0][0].media).toEqual([
    {
      url: 'https://media.example/a.webp',
      thumbUrl: 'https://media.example/a-thumb.webp',
      width: 4,
      height: 3,
    },
  ]);
});

test('a retry does not upload a file again', async () => {
  sendItem.mockRejectedValueOnce(NETWORK_ERROR);

  await enqueueMessage('m1', { attachments: [IMAGE] });
  await advanceTime();

  expect(harness.mediaStore.upload).toHaveBeenCalledTimes(2);
});

test('a failed upload keeps its files for a retry', async () => {
  harness.mediaStore.upload.mockRejectedValue(NETWORK_ERROR);

  await enqueueMessage('m1', { attachments: [IMAGE] });
  await advanceTime();

  expect(harness.attachmentFiles.deleteFile).not.toHaveBeenCalled();
});

test('a queued file uploads from the document directory of the current launch', async () => {
  onlineManager.setOnline(false);
  await enqueueMessage('m1', { attachments: [{ kind: 'voice', fileName: 'note.m4a' }] });
  harness.attachmentFiles.getFileUri = (fileName) => `file:///moved/${fileName}`;
  outbox = await harness.openOutbox();

  onlineManager.setOnline(true);
  await advanceTime();

  expect(harness.mediaStore.upload.mock.calls[0][0]).toBe('file:///moved/note.m4a');
});

test('discarding an item keeps its uploads, which an unanswered attempt may have stored', async () => {
  sendItem
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockRejectedValue(createRefusal('proRequired', 'Pro has lapsed'));
  await enqueueMessage('m1', { attachments: [IMAGE] });
  await advanceTime();

  outbox.discardItem('m1');

  expect(harness.mediaStore.remove).not.toHaveBeenCalled();
});

test('an item is not sent when another account signs in during its upload', async () => {
  harness.mediaStore.upload.mockImplementation(async () => {
    harness.auth.currentUser = { uid: 'b' };
    return { url: 'https://media.example/note.m4a' };
  });

  await enqueueMessage('m1', { attachments: [{ kind: 'voice', fileName: 'note.m4a' }] });
  await advanceTime();

  expect(sendItem).not.toHaveBeenCalled();
});

test('full storage refuses the item with its cause', async () => {
  jest.spyOn(harness.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await expect(enqueueMessage('m1')).rejects.toMatchObject({ details: { reason: 'storageFull' } });
});

test('a corrupt stored item is reported, and the others are kept', async () => {
  onlineManager.setOnline(false);
  await enqueueMessage('m1');
  await harness.storage.setItem(`${KEY_PREFIX}m2`, '{"id":"m2","ty');

  outbox = await harness.openOutbox();

  expect(outbox.store.getState()).toMatchObject({ hasUnreadableItems: true, items: [{ id: 'm1' }] });
});

test('unreadable storage is reported, and its items are left for the next launch', async () => {
  onlineManager.setOnline(false);
  await enqueueMessage('m1');
  jest.spyOn(harness.storage, 'multiGet').mockRejectedValueOnce(new Error('database is locked'));

  const firstState = (await harness.openOutbox()).store.getState();
  const secondState = (await harness.openOutbox()).store.getState();

  expect([firstState, secondState]).toMatchObject([{ hasUnreadableItems: true }, { items: [{ id: 'm1' }] }]);
});

import { onlineManager } from '@tanstack/react-query';

import { MINUTE_MS } from '../../../functions/shared/time';
import { createRefusal } from '../../firebase/errors';
import { NETWORK_ERROR, createOutboxHarness } from './outboxHarness';

const IMAGE = { kind: 'image', fileName: 'a.webp', thumbFileName: 'a-thumb.webp', width: 4, height: 3 };
const IMAGE_URL = 'https://media.example/a.webp';
const THUMB_URL = 'https://media.example/a-thumb.webp';
const REFUSAL = createRefusal('proRequired', 'Pro has lapsed');

let sendItem;
let harness;
let outbox;

async function attemptMessage(attachment = IMAGE) {
  await outbox.enqueueItem({ id: 'm1', type: 'message', targetKey: 'chat', attachments: [attachment] });
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
}

function getRemovedUrls() {
  return harness.mediaStore.remove.mock.calls.flat();
}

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

test('discarding a refused item removes its uploads', async () => {
  sendItem.mockRejectedValue(REFUSAL);
  await attemptMessage();

  outbox.discardItem('m1');

  expect(getRemovedUrls()).toEqual([IMAGE_URL, THUMB_URL]);
});

test('discarding a partly uploaded item removes the completed upload', async () => {
  harness.mediaStore.upload.mockResolvedValueOnce({ url: IMAGE_URL }).mockRejectedValue(NETWORK_ERROR);
  await attemptMessage();

  outbox.discardItem('m1');

  expect(getRemovedUrls()).toEqual([IMAGE_URL]);
});

test('an item that is delivered after a refusal keeps its uploads', async () => {
  sendItem.mockRejectedValueOnce(REFUSAL);
  await attemptMessage();

  outbox.retryItem('m1');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getRemovedUrls()).toEqual([]);
});

test('discarding an item whose request is in flight keeps its uploads', async () => {
  sendItem.mockImplementation(async () => outbox.discardItem('m1'));

  await attemptMessage();

  expect(getRemovedUrls()).toEqual([]);
});

test('discarding an item after a denied read keeps its uploads', async () => {
  sendItem.mockRejectedValue(Object.assign(new Error('read denied'), { code: 'permission-denied' }));
  await attemptMessage();

  outbox.discardItem('m1');

  expect(getRemovedUrls()).toEqual([]);
});

test('discarding an item keeps the files that were uploaded before it was queued', async () => {
  sendItem.mockRejectedValue(REFUSAL);
  await attemptMessage({ ...IMAGE, url: IMAGE_URL, thumbUrl: THUMB_URL });

  outbox.discardItem('m1');

  expect(getRemovedUrls()).toEqual([]);
});

test('an item that moves back into a draft keeps its uploads', async () => {
  sendItem.mockRejectedValue(REFUSAL);
  await attemptMessage();

  outbox.discardItem('m1', { keepsFiles: true });

  expect(getRemovedUrls()).toEqual([]);
});

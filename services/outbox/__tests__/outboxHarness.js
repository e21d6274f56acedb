import { createMemoryStorage } from '../../../tests/support/fakes/memoryStorage';
import { openStorageArea } from '../../storage/openStorageArea';
import { createDelivery } from '../createDelivery';
import { createOutbox } from '../createOutbox';

export const KEY_PREFIX = 'outbox:';
export const NETWORK_ERROR = Object.assign(new Error('connection lost'), { code: 'unavailable' });

/** Returns one phone's stand-ins. `openOutbox()` launches the real outbox on them, as a restart would. */
export function createOutboxHarness({ sendItem }) {
  const storage = createMemoryStorage();
  const auth = { currentUser: { uid: 'a' }, authStateReady: async () => {} };
  const attachmentFiles = {
    getFileUri: (fileName) => `file:///documents/${fileName}`,
    deleteFile: jest.fn(),
  };
  const mediaStore = {
    upload: jest.fn(async (uri) => ({ url: uri.replace('file:///documents', 'https://media.example') })),
    remove: jest.fn(async () => {}),
  };
  const services = { firebase: { auth }, mediaStore, device: { attachmentFiles } };
  const handlers = { message: { sendItem }, like: { sendItem, keepsLastOnly: true, isBackground: true } };
  let outbox;

  async function openOutbox() {
    outbox?.stopOutbox();
    const area = await openStorageArea(storage, KEY_PREFIX);
    outbox = createOutbox({ area, handlers, ...createDelivery({ services, uid: 'a', handlers }) });
    return outbox;
  }

  return { storage, auth, attachmentFiles, mediaStore, openOutbox, stopOutbox: () => outbox.stopOutbox() };
}

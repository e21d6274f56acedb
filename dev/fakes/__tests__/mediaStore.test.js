import { File } from 'expo-file-system';

import { describeMediaStoreContract } from '../../../tests/support/mediaStoreContract';
import { createFakeMediaStore } from '../mediaStore';

describeMediaStoreContract({
  createStore: createFakeMediaStore,
  async readUrl(url) {
    const file = new File(url);
    return file.exists ? file.bytesSync().toString() : null;
  },
});

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'attachments';

// Callers keep only the file name, because iOS moves the document directory when the app updates.
function getFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Files of drafts and unsent items. They live outside the cache directory, which the system may purge. */
export const attachmentFiles = {
  /** Moves the file at `sourceUri` here and returns its new name. */
  async storeFile(sourceUri) {
    const sourceFile = new File(sourceUri);
    const fileName = `${randomUUID()}${sourceFile.extension}`;

    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await sourceFile.move(getFile(fileName));
    return fileName;
  },

  getFileUri(fileName) {
    return getFile(fileName).uri;
  },

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};

// An attachment is `{ kind, fileName, thumbFileName?, ...metadata }`, where `kind` is 'image', 'avatar'
// or 'voice'. Uploading adds `url` and `thumbUrl`. One that arrives with only URLs is already uploaded.
const FILE_FIELDS = [
  { fileNameField: 'fileName', urlField: 'url' },
  { fileNameField: 'thumbFileName', urlField: 'thumbUrl' },
];

/** Returns one `{ attachmentIndex, urlField, kind, fileName, url }` per local file. */
export function getAttachmentFiles(attachments) {
  return attachments.flatMap((attachment, attachmentIndex) =>
    FILE_FIELDS.filter(({ fileNameField }) => attachment[fileNameField]).map(
      ({ fileNameField, urlField }) => ({
        attachmentIndex,
        urlField,
        kind: attachment.kind,
        fileName: attachment[fileNameField],
        url: attachment[urlField],
      }),
    ),
  );
}

export function deleteAttachmentFiles(attachmentFiles, attachments) {
  getAttachmentFiles(attachments).forEach(({ fileName }) => attachmentFiles.deleteFile(fileName));
}

/** Returns `attachment` with `url` and `thumbUrl` pointing at its local files, for display before upload. */
export function toLocalMedia(attachmentFiles, attachment) {
  const localUrls = getAttachmentFiles([attachment]).map(({ urlField, fileName }) => [
    urlField,
    attachmentFiles.getFileUri(fileName),
  ]);
  return { ...attachment, ...Object.fromEntries(localUrls) };
}

/** Returns what the server stores of an uploaded attachment. */
export function toUploadedMedia({ kind, fileName, thumbFileName, ...media }) {
  return media;
}

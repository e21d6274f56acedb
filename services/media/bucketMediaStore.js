import { File } from 'expo-file-system';
import { httpsCallable } from 'firebase/functions';

import { getDeployedFunctionName } from '../../functions/shared/functionGroup';
import { getExtension } from '../../functions/shared/mediaKinds';

/** The release MediaStore: files go straight to the operator's bucket, through URLs that the server signs. */
export function createBucketMediaStore({ functions }) {
  const createUploadUrl = httpsCallable(functions, getDeployedFunctionName('createUploadUrl'));
  const deleteMedia = httpsCallable(functions, getDeployedFunctionName('deleteMedia'));

  return {
    /** `kind` is a key of MEDIA_KINDS. `onProgress` receives a fraction from 0 to 1. */
    async upload(localUri, kind, { onProgress } = {}) {
      const file = new File(localUri);
      if (!file.exists) throw new Error(`localUri must name an existing file, received ${localUri}`);

      const { data } = await createUploadUrl({
        kind,
        extension: getExtension(localUri),
        byteCount: file.size,
      });
      const response = await file.upload(data.uploadUrl, {
        httpMethod: 'PUT',
        headers: data.headers,
        // The default background session can crash on iOS, and the outbox retries an interrupted upload.
        sessionType: 'foreground',
        onProgress: ({ bytesSent }) => onProgress?.(Number(bytesSent) / file.size),
      });
      // upload() resolves on an error status too.
      if (response.status >= 300)
        throw new Error(`upload of ${localUri} failed with status ${response.status}`);
      return { url: data.url };
    },

    async remove(url) {
      await deleteMedia({ url });
    },
  };
}

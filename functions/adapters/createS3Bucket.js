import { AwsClient } from 'aws4fetch';

const UPLOAD_URL_LIFETIME_SEC = 15 * 60;
// Exact shapes, because URL parsing would resolve an encoded ".." into another owner's directory.
const MEMBER_KEY_PATTERN = /^members\/[\w-]+\/[\w-]+\.\w+$/;
const STAFF_KEY_PATTERN = /^staff\/[\w-]+\.\w+$/;

function addTrailingSlash(url) {
  return url.endsWith('/') ? url : `${url}/`;
}

/**
 * Returns the `mediaBucket` for any S3-compatible store. Signed requests go to `bucketUrl`; the app reads
 * the same keys under `publicUrl`, which may be a CDN.
 */
export function createS3Bucket({ bucketUrl, publicUrl, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({ service: 's3', region, accessKeyId, secretAccessKey, retries: 2 });
  const publicPrefix = addTrailingSlash(publicUrl);

  /** Returns null unless `url` is in this bucket and its key matches one of `keyPatterns`. */
  function getObjectUrl(url, keyPatterns) {
    const key = url.slice(publicPrefix.length);
    const isValid = url.startsWith(publicPrefix) && keyPatterns.some((pattern) => pattern.test(key));
    return isValid ? `${addTrailingSlash(bucketUrl)}${key}` : null;
  }

  return {
    staffUrlPrefix: `${publicPrefix}staff/`,
    getUrlPrefix: (ownerKey) => `${publicPrefix}members/${ownerKey}/`,

    /** Returns a URL that accepts one PUT of exactly `byteCount` bytes of `contentType`, served at `url`. */
    async createUploadUrl({ url, contentType, byteCount }) {
      const objectUrl = getObjectUrl(url, [MEMBER_KEY_PATTERN, STAFF_KEY_PATTERN]);
      if (!objectUrl) throw new Error(`url must name a file under ${publicPrefix}, received ${url}`);

      const request = await client.sign(`${objectUrl}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_SEC}`, {
        method: 'PUT',
        headers: { 'content-type': contentType, 'content-length': String(byteCount) },
        // Without allHeaders the signature leaves out the type and the length.
        aws: { signQuery: true, allHeaders: true },
      });
      return request.url;
    },

    /** Deletes a member's file. Any other URL is left alone. */
    async deleteFile(url) {
      const objectUrl = getObjectUrl(url, [MEMBER_KEY_PATTERN]);
      if (!objectUrl) return;

      const response = await client.fetch(objectUrl, { method: 'DELETE' });
      if (!response.ok && response.status !== 404) {
        throw new Error(`DELETE ${objectUrl} failed with status ${response.status}`);
      }
    },
  };
}

import { AwsClient } from 'aws4fetch';

const UPLOAD_URL_LIFETIME_SEC = 15 * 60;
// Exact shapes, because URL parsing would resolve an encoded ".." into another owner's directory.
const MEMBER_KEY_PATTERN = /^members\/[\w-]+\/[\w-]+\.\w+$/;
const MEMBER_PREFIX_PATTERN = /^members\/[\w-]+\/$/;
const STAFF_KEY_PATTERN = /^staff\/[\w-]+\.\w+$/;
const LISTED_KEY_PATTERN = /<Key>([^<]+)<\/Key>/g;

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
  const bucketPrefix = addTrailingSlash(bucketUrl);

  /** Returns null unless `url` is in this bucket and its key matches one of `keyPatterns`. */
  function getKey(url, keyPatterns) {
    const key = url.slice(publicPrefix.length);
    return url.startsWith(publicPrefix) && keyPatterns.some((pattern) => pattern.test(key)) ? key : null;
  }

  return {
    staffUrlPrefix: `${publicPrefix}staff/`,
    getUrlPrefix: (ownerKey) => `${publicPrefix}members/${ownerKey}/`,

    /** Returns a URL that accepts one PUT of exactly `byteCount` bytes of `contentType`, served at `url`. */
    async createUploadUrl({ url, contentType, byteCount }) {
      const key = getKey(url, [MEMBER_KEY_PATTERN, STAFF_KEY_PATTERN]);
      if (!key) throw new Error(`url must name a file under ${publicPrefix}, received ${url}`);

      const request = await client.sign(`${bucketPrefix}${key}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_SEC}`, {
        method: 'PUT',
        headers: { 'content-type': contentType, 'content-length': String(byteCount) },
        // Without allHeaders the signature leaves out the type and the length.
        aws: { signQuery: true, allHeaders: true },
      });
      return request.url;
    },

    /**
     * Returns the URLs of up to `maxCount` files under a member's `urlPrefix`, in key order, starting after
     * `afterUrl`. Any other prefix has no files.
     */
    async listFileUrls({ urlPrefix, afterUrl, maxCount }) {
      const prefix = getKey(urlPrefix, [MEMBER_PREFIX_PATTERN]);
      if (!prefix) return [];

      const query = new URLSearchParams({ 'list-type': 2, prefix, 'max-keys': maxCount });
      if (afterUrl) query.set('start-after', afterUrl.slice(publicPrefix.length));
      const response = await client.fetch(`${bucketPrefix}?${query}`);
      if (!response.ok) throw new Error(`listing of prefix ${prefix} failed with status ${response.status}`);

      const matches = (await response.text()).matchAll(LISTED_KEY_PATTERN);
      return Array.from(matches, ([, key]) => `${publicPrefix}${key}`);
    },

    /** Deletes a member's file, and ignores any other URL. */
    async deleteFile(url) {
      const key = getKey(url, [MEMBER_KEY_PATTERN]);
      if (!key) return;

      const response = await client.fetch(`${bucketPrefix}${key}`, { method: 'DELETE' });
      if (!response.ok && response.status !== 404) {
        throw new Error(`deletion of key ${key} failed with status ${response.status}`);
      }
    },
  };
}

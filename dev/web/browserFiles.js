import { randomUUID } from 'expo-crypto';

// The browser's stand-in for the phone's document directory. The Cache API keeps files across reloads; it
// exists only in a secure context, such as localhost.

const MEDIA_URL_PREFIX = 'file:///media/';

const objectUrlsByName = new Map();
let cache;

async function storeFile(sourceUri) {
  const name = randomUUID();
  const blob = await (await fetch(sourceUri)).blob();
  await cache?.put(`/${name}`, new Response(blob));
  objectUrlsByName.set(name, URL.createObjectURL(blob));
  return name;
}

function deleteFile(name) {
  objectUrlsByName.delete(name);
  cache?.delete(`/${name}`);
}

function resolveUrl(url) {
  return objectUrlsByName.get(String(url).replace(MEDIA_URL_PREFIX, '')) ?? url;
}

/** The dev server accepts only file:// media, which a page cannot load, so `src` gets the object URL. */
function redirectMediaSources(prototype) {
  const descriptor = Object.getOwnPropertyDescriptor(prototype, 'src');
  Object.defineProperty(prototype, 'src', {
    ...descriptor,
    set(url) {
      descriptor.set.call(this, resolveUrl(url));
    },
  });
  prototype.setAttribute = function setAttribute(name, value) {
    Element.prototype.setAttribute.call(this, name, name === 'src' ? resolveUrl(value) : value);
  };
}

export async function openBrowserFiles() {
  [HTMLImageElement.prototype, HTMLMediaElement.prototype].forEach(redirectMediaSources);
  cache = await window.caches?.open('mashq-files');
  for (const request of (await cache?.keys()) ?? []) {
    const blob = await (await cache.match(request)).blob();
    objectUrlsByName.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }
}

export const attachmentFiles = { storeFile, deleteFile, getFileUri: (name) => objectUrlsByName.get(name) };

export const mediaStore = {
  async upload(localUri, _kind, { onProgress } = {}) {
    const name = await storeFile(localUri);
    onProgress?.(1);
    return { url: `${MEDIA_URL_PREFIX}${name}` };
  },

  async remove(url) {
    deleteFile(url.replace(MEDIA_URL_PREFIX, ''));
  },
};

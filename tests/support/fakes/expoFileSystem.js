// An in-memory expo-file-system. As on a phone, copy() and move() are asynchronous, a file needs its
// parent directory, and nothing overwrites unless it is told to.

const DOCUMENT_URI = 'file:///app/documents';
const CACHE_URI = 'file:///app/cache';

const contentsByUri = new Map();
const directoryUris = new Set([DOCUMENT_URI, CACHE_URI]);

function joinUri(parts) {
  return parts.map((part) => (part.uri ?? part).replace(/\/+$/, '')).join('/');
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function getName(uri) {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function createDirectories(uri) {
  if (directoryUris.has(uri) || !uri.startsWith('file:///')) return;
  directoryUris.add(uri);
  createDirectories(getParentUri(uri));
}

function assertParentExists(uri) {
  if (!directoryUris.has(getParentUri(uri))) throw new Error(`the parent directory of ${uri} does not exist`);
}

export class Directory {
  constructor(...parts) {
    this.baseUri = joinUri(parts);
    this.uri = `${this.baseUri}/`;
    this.name = getName(this.baseUri);
  }

  get exists() {
    return directoryUris.has(this.baseUri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`directory ${this.uri} already exists`);
    if (!intermediates) assertParentExists(this.baseUri);
    createDirectories(this.baseUri);
  }

  list() {
    const isChild = (uri) => getParentUri(uri) === this.baseUri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...contentsByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    if (!this.exists) throw new Error(`directory ${this.uri} does not exist`);
    this.list().forEach((entry) => entry.delete());
    directoryUris.delete(this.baseUri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get name() {
    return getName(this.uri);
  }

  get extension() {
    return /\.[^.]+$/.exec(this.name)?.[0] ?? '';
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  bytesSync() {
    if (!this.exists) throw new Error(`file ${this.uri} does not exist`);
    return contentsByUri.get(this.uri);
  }

  write(contents) {
    assertParentExists(this.uri);
    contentsByUri.set(this.uri, Buffer.from(contents));
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`file ${this.uri} does not exist`);
  }

  async copy(destination, { overwrite } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    await Promise.resolve();
    if (target.exists && !overwrite) throw new Error(`file ${target.uri} already exists`);
    target.write(this.bytesSync());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = (destination instanceof Directory ? new File(destination, this.name) : destination).uri;
  }

  /** Sends a real request. Like the native one, it resolves on a 4xx or 5xx status too. */
  async upload(url, { httpMethod = 'POST', headers, onProgress, signal }) {
    const body = this.bytesSync();
    onProgress?.({ bytesSent: Math.floor(body.length / 2), totalBytes: body.length });
    const response = await fetch(url, { method: httpMethod, headers, body, signal });
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    return { status: response.status, body: await response.text(), headers: {} };
  }
}

export const Paths = { document: new Directory(DOCUMENT_URI), cache: new Directory(CACHE_URI) };

/** Writes a file as a native module does, and returns its URI. */
export function writeCacheFile(name, contents = name) {
  const file = new File(Paths.cache, name);
  createDirectories(getParentUri(file.uri));
  file.write(contents);
  return file.uri;
}

/** Empties the cache directory, as the system may do at any time. */
export function purgeCache() {
  Paths.cache.list().forEach((entry) => entry.delete());
}

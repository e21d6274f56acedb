const MEGABYTE = 1024 * 1024;
const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp'];

/** What a member may upload, by the `kind` that MediaStore.upload takes. */
export const MEDIA_KINDS = {
  image: { extensions: IMAGE_EXTENSIONS, maxByteCount: 20 * MEGABYTE },
  avatar: { extensions: IMAGE_EXTENSIONS, maxByteCount: 2 * MEGABYTE },
  voice: { extensions: ['m4a'], maxByteCount: 4 * MEGABYTE },
};

/** Members upload the extensions of MEDIA_KINDS; staff upload any of these. */
export const CONTENT_TYPE_BY_EXTENSION = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
};

export function getExtension(fileName) {
  return fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
}

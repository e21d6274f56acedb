// Code passes an image as { url, thumbUrl, width, height, blurhash }. A document stores the URLs in
// `imageUrls` and the other fields at the same index of `imageDetails`.

const DEFAULT_DIMENSIONS = { width: 4, height: 3 };

export function toImageFields(images) {
  return {
    imageUrls: images.map((image) => image.url),
    imageDetails: images.map(({ thumbUrl, width, height, blurhash }) => ({
      thumbUrl,
      width,
      height,
      blurhash: blurhash ?? null,
    })),
  };
}

export function getImages(document) {
  return (document?.imageUrls ?? []).map((url, index) => ({
    thumbUrl: url,
    ...DEFAULT_DIMENSIONS,
    ...document.imageDetails?.[index],
    url,
  }));
}

/** Returns the URL of every file behind `images`, thumbnails included. */
export function getImageFileUrls(images) {
  return [...new Set(images.flatMap((image) => [image.url, image.thumbUrl]))];
}
